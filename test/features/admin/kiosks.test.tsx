/** Adding, editing and deleting kiosks. */
import { screen } from '@testing-library/react-native';

import {
  createOrganization,
  disconnectNetwork,
  fillField,
  pressButton,
  proxy,
  waitForSynchronization,
} from '../../support';
import {
  fetchAdminRows,
  openAdminForm,
  openAdminList,
} from '../../support/admin';

async function openNewKiosk() {
  const { admin } = await createOrganization();
  await openAdminList(admin, 'Kiosks');
  await pressButton('Add kiosk');
  await fillField('Name', ' Gym Kiosk ');
  await fillField('Location', 'Sports Hall');
  return admin;
}

async function openEditKiosk() {
  const organization = await createOrganization();
  const kiosk = await organization.createKiosk();
  await openAdminForm(organization.admin, 'Kiosks', kiosk.name);
  await waitForSynchronization();
  return { organization, admin: organization.admin, kiosk };
}

it('saves a new kiosk with trimmed text', async () => {
  const admin = await openNewKiosk();
  await fillField('Notes', 'Key at the desk');

  await pressButton('Add kiosk');

  await screen.findByText('Kiosk added');
  expect(await fetchAdminRows(admin, 'kiosks')).toMatchObject([
    { name: 'Gym Kiosk', location: 'Sports Hall', notes: 'Key at the desk' },
  ]);
});

it('lists a new kiosk before the list has reloaded', async () => {
  await openNewKiosk();
  proxy.holdRequests('GET /admin/kiosks');

  await pressButton('Add kiosk');

  expect(
    await screen.findByLabelText('Gym Kiosk · Sports Hall · 0 printers'),
  ).toBeOnTheScreen();
});

it.each([
  ['Name', '   ', 'Enter a name.'],
  ['Location', 'x'.repeat(121), 'Use at most 120 characters.'],
  ['Notes', 'x'.repeat(501), 'Use at most 500 characters.'],
])('rejects an invalid %s and keeps the text', async (label, text, message) => {
  await openNewKiosk();
  await fillField(label, text);

  await pressButton('Add kiosk');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveProp('value', text);
  expect(proxy.countRequests('POST /admin/kiosks')).toBe(0);
});

it('keeps another admin’s edit to an unchanged field', async () => {
  const { admin, kiosk } = await openEditKiosk();
  await admin.api.patch(`/admin/kiosks/${kiosk.id}`, { location: 'Annex' });
  await fillField('Name', 'Annex Kiosk');

  await pressButton('Save changes');

  expect(
    await screen.findByLabelText('Annex Kiosk · Annex · 0 printers'),
  ).toBeOnTheScreen();
});

it('names the current printers and keys that a deletion affects', async () => {
  const { organization, admin, kiosk } = await openEditKiosk();
  const kioskId = kiosk.id;
  await organization.createPrinter({ kioskId });
  await organization.createPrinter({ kioskId });
  await admin.api.post('/admin/intake-keys', { name: 'Agent', kioskId });

  await pressButton('Delete kiosk');

  expect(
    await screen.findByText('2 printers are left without a kiosk'),
  ).toBeOnTheScreen();
  expect(screen.getByText('1 intake key is revoked')).toBeOnTheScreen();
});

it('returns to the list after a deletion, despite unsaved edits', async () => {
  const { admin } = await openEditKiosk();
  await fillField('Name', 'Unsaved');

  await pressButton('Delete kiosk');
  await pressButton('Delete');

  expect(await screen.findByText('No kiosks yet')).toBeOnTheScreen();
  expect(await fetchAdminRows(admin, 'kiosks')).toEqual([]);
});

it('shows a failed deletion in its sheet', async () => {
  await openEditKiosk();
  proxy.failRequests('DELETE /admin/kiosks/:id', 429, 'rate_limited');

  await pressButton('Delete kiosk');
  await pressButton('Delete');

  expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
  expect(screen.getByText('Delete this kiosk?')).toBeOnTheScreen();
});

it('disables saving and deleting while offline', async () => {
  await openEditKiosk();

  disconnectNetwork();

  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete kiosk' })).toBeDisabled();
});
