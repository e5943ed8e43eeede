/** Search, and the loading, empty, error and offline states of the admin lists. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import {
  createOrganization,
  createTeam,
  disconnectNetwork,
  fillField,
  pressButton,
  proxy,
  restartApp,
  stopApp,
} from '../../support';
import { openAdmin, openAdminList } from '../../support/admin';

it('shows a skeleton during the first load', async () => {
  const { admin } = await createOrganization();
  proxy.holdRequests('GET /admin/users');
  await openAdmin(admin);

  await pressButton('Users');

  await screen.findByLabelText('Name, email or role');
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

it('loads the rows after Retry', async () => {
  const { admin } = await createOrganization();
  const restore = proxy.failRequests('GET /admin/users', 429, 'rate_limited');
  await openAdmin(admin);
  await pressButton('Users');
  await screen.findByText('Could not load users');

  restore();
  await pressButton('Retry');

  expect(await screen.findByText('Ada Brandt (you)')).toBeOnTheScreen();
});

it.each([
  ['Printers', 'No printers yet'],
  ['Kiosks', 'No kiosks yet'],
  ['Intake keys', 'No intake keys yet'],
])('shows the empty state of %s', async (title, expectedText) => {
  const { admin } = await createOrganization();

  await openAdminList(admin, title);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('searches regardless of letter case and accents', async () => {
  const organization = await createOrganization();
  await organization.createKiosk({ name: 'North', location: 'Café Müller' });
  await organization.createKiosk({ name: 'South' });
  await openAdminList(organization.admin, 'Kiosks');

  await fillField('Name or location', ' CAFE ');

  expect(screen.getByText('North')).toBeOnTheScreen();
  expect(screen.queryByText('South')).not.toBeOnTheScreen();
});

it('restores the rows when a search without matches is cleared', async () => {
  const { admin } = await createTeam();
  await openAdminList(admin, 'Users');
  await fillField('Name, email or role', 'zzz');

  await pressButton('Clear search');

  expect(screen.getByText('Tess Novak')).toBeOnTheScreen();
});

it('shows cached rows with Add disabled after an offline start', async () => {
  const { admin } = await createTeam();
  await openAdminList(admin, 'Users');
  disconnectNetwork();

  await restartApp();
  await pressButton('Settings');
  await pressButton('Admin');
  await pressButton('Users: 3');

  expect(await screen.findByText('Tess Novak')).toBeOnTheScreen();
  expect(screen.getByText('Offline, showing last update')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add user' })).toBeDisabled();
});

it('removes the cached lists when the admin is demoted', async () => {
  const organization = await createOrganization();
  const { admin } = organization;
  const secondAdmin = await organization.createUser({ role: 'admin' });
  await openAdminList(admin, 'Users');

  await secondAdmin.api.patch(`/admin/users/${admin.id}`, { role: 'lead' });
  await screen.findByText('Sign out');
  await stopApp();

  expect(await AsyncStorage.getItem(`platen.${admin.id}.admin`)).not.toContain(
    secondAdmin.email,
  );
});
