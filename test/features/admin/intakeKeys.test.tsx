/** Creating, sharing and revoking intake keys. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createFixtureClient } from '../../../dev/fixtures/fixtureClient';
import type { CreatedIntakeKey } from '../../../src/shared/api/types';
import {
  createOrganization,
  device,
  fillField,
  pressButton,
  pressControl,
  proxy,
  stopApp,
  waitForSynchronization,
} from '../../support';
import { fetchAdminRows, openAdminList } from '../../support/admin';

const KEY_PATTERN = /^platen_[0-9a-f]{48}$/;

async function openNewKey() {
  const organization = await createOrganization();
  const kiosk = await organization.createKiosk();
  await openAdminList(organization.admin, 'Intake keys');
  await pressButton('New key');
  await fillField('Name', 'Reporter');
  return { organization, admin: organization.admin, kiosk };
}

async function submitKeyForm() {
  await pressButton('Create key');
  return String((await screen.findByText(KEY_PATTERN)).props.children);
}

async function createOrganizationKey() {
  const { admin } = await openNewKey();
  await pressControl('radio', 'Whole organization');
  return { admin, key: await submitKeyForm() };
}

async function openRevocation() {
  const { admin } = await createOrganization();
  const { data } = await admin.api.post<CreatedIntakeKey>(
    '/admin/intake-keys',
    { name: 'Reporter' },
  );
  await openAdminList(admin, 'Intake keys');
  await waitForSynchronization();
  await pressButton('Revoke Reporter');
  return { admin, keyId: data.id };
}

it('shows a key that reports for the chosen kiosk', async () => {
  const { organization, kiosk } = await openNewKey();
  const { serial } = await organization.createPrinter({ kioskId: kiosk.id });
  await pressButton('Kiosk');
  await pressControl('radio', kiosk.name);

  const client = createFixtureClient(proxy.url, await submitKeyForm());

  await expect(
    client.post('/intake/issues', { serial, summary: 'Paper jam' }),
  ).resolves.toMatchObject({
    data: { source: 'kiosk' },
  });
});

it('ignores the chosen kiosk for a key of the whole organization', async () => {
  const { admin, kiosk } = await openNewKey();
  await pressButton('Kiosk');
  await pressControl('radio', kiosk.name);
  await pressControl('radio', 'Whole organization');

  await submitKeyForm();

  expect(await fetchAdminRows(admin, 'intake-keys')).toMatchObject([
    { name: 'Reporter', kioskId: null },
  ]);
});

it('requires a kiosk for a key of one kiosk', async () => {
  await openNewKey();

  await pressButton('Create key');

  expect(
    await screen.findByText('Choose the kiosk that uses this key.'),
  ).toBeOnTheScreen();
  expect(proxy.countRequests('POST /admin/intake-keys')).toBe(0);
});

it('shows the new key although Back was pressed during the request', async () => {
  await openNewKey();
  await pressControl('radio', 'Whole organization');
  const release = proxy.holdResponses('POST /admin/intake-keys');
  await pressButton('Create key');
  await proxy.waitForRequest('POST /admin/intake-keys');

  await pressButton('Back');
  release();

  expect(await screen.findByText(KEY_PATTERN)).toBeOnTheScreen();
});

it('lets the admin select and share the new key', async () => {
  const { key } = await createOrganizationKey();

  await pressButton('Share key');

  expect(device.shareText).toHaveBeenCalledWith(key);
  expect(screen.getByText(key)).toHaveProp('selectable', true);
});

it('lists only the prefix of a created key', async () => {
  const { key } = await createOrganizationKey();

  await pressButton('Done');

  expect(await screen.findByText(`${key.slice(0, 13)}…`)).toBeOnTheScreen();
  expect(screen.queryByText(key)).not.toBeOnTheScreen();
});

it('does not store a created key on the phone', async () => {
  const { admin, key } = await createOrganizationKey();

  await stopApp();

  const cache = await AsyncStorage.getItem(`platen.${admin.id}.admin`);
  expect(cache).toContain('Reporter');
  expect(cache).not.toContain(key);
});

it('revokes a key after confirmation', async () => {
  const { admin } = await openRevocation();

  await pressButton('Revoke key');

  await screen.findByText('Key revoked');
  expect(screen.getByText('No intake keys yet')).toBeOnTheScreen();
  expect(await fetchAdminRows(admin, 'intake-keys')).toEqual([]);
});

it('reports success for a key that is already revoked', async () => {
  const { admin, keyId } = await openRevocation();
  await admin.api.delete(`/admin/intake-keys/${keyId}`);

  await pressButton('Revoke key');

  expect(await screen.findByText('Key revoked')).toBeOnTheScreen();
});
