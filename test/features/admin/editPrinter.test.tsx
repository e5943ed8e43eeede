/** Editing, retiring, restoring and deleting a printer. */
import { screen, waitFor } from '@testing-library/react-native';

import { getTasks } from '../../../src/shared/store/taskStore';
import {
  createOrganization,
  fillField,
  pressButton,
  proxy,
} from '../../support';
import { fetchAdminRows, openAdminForm } from '../../support/admin';

async function openEditPrinter() {
  const organization = await createOrganization();
  const { admin } = organization;
  const kiosk = await organization.createKiosk();
  const printer = await organization.createPrinter({
    kioskId: kiosk.id,
    serial: 'AB-12',
  });
  await openAdminForm(admin, 'Printers', printer.name);
  const path = `/admin/printers/${printer.id}`;
  return { organization, admin, printerId: printer.id, path };
}

it('lists the edited name and the cleared kiosk without an event', async () => {
  await openEditPrinter();
  proxy.socket.withholdEvents();
  await fillField('Name', 'Spare Mono');
  await pressButton('Clear Kiosk');

  await pressButton('Save changes');

  expect(
    await screen.findByLabelText('Spare Mono · No kiosk · AB-12 · OK'),
  ).toBeOnTheScreen();
});

it('retires a printer and keeps unsaved edits', async () => {
  await openEditPrinter();
  await fillField('Name', 'Spare Mono');

  await pressButton('Retire printer');
  await pressButton('Retire');

  await screen.findByText('Printer retired');
  expect(screen.getByText('This printer is retired')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Spare Mono')).toBeOnTheScreen();
});

it('restores a retired printer', async () => {
  const { admin, path } = await openEditPrinter();
  await admin.api.patch(path, { retired: true });

  await pressButton('Restore printer');

  await screen.findByText('Printer restored');
  expect(await fetchAdminRows(admin, 'printers')).toMatchObject([
    { status: 'ok' },
  ]);
});

it('deletes a printer without open tasks', async () => {
  const { admin } = await openEditPrinter();

  await pressButton('Delete printer');
  await pressButton('Delete');

  expect(await screen.findByText('No printers yet')).toBeOnTheScreen();
  expect(await fetchAdminRows(admin, 'printers')).toEqual([]);
});

it('offers Retire instead of the delete confirmation for a printer with open tasks', async () => {
  const { organization, printerId } = await openEditPrinter();
  await organization.createTask({ printerId });
  await waitFor(() => expect(getTasks()).toHaveLength(1));

  await pressButton('Delete printer');

  expect(
    await screen.findByText('This printer has open tasks'),
  ).toBeOnTheScreen();
});

it('offers Retire when a new task blocks the confirmed deletion', async () => {
  const { organization, admin, printerId } = await openEditPrinter();
  await pressButton('Delete printer');
  await organization.createTask({ printerId });
  await pressButton('Delete');
  await screen.findByText('This printer has open tasks');

  await pressButton('Retire');

  await screen.findByText('Printer retired');
  expect(await fetchAdminRows(admin, 'printers')).toMatchObject([
    { status: 'retired' },
  ]);
});

it('says to close the tasks that block a retired printer’s deletion', async () => {
  const { organization, admin, printerId, path } = await openEditPrinter();
  await organization.createTask({ printerId });
  await admin.api.patch(path, { retired: true });
  await screen.findByText('This printer is retired');

  await pressButton('Delete printer');
  await pressButton('Delete');

  expect(await screen.findByText(/Complete or cancel them/)).toBeOnTheScreen();
});

it('explains that another admin deleted the printer, with a way back', async () => {
  const { admin, path } = await openEditPrinter();

  await admin.api.delete(path);
  await screen.findByText('This printer was deleted');
  await pressButton('Go back');

  expect(await screen.findByText('No printers yet')).toBeOnTheScreen();
});
