/** The counts and the set-up guide on the Admin screen. */
import { screen } from '@testing-library/react-native';

import {
  createOrganization,
  createTeam,
  pressButton,
  proxy,
  stopApp,
} from '../../support';
import { openAdmin } from '../../support/admin';

it('shows the number of records in each list', async () => {
  const { organization, admin } = await createTeam();
  await organization.createKiosk();
  await organization.createPrinter();
  await organization.createPrinter();

  await openAdmin(admin);

  for (const label of [
    'Printers: 2',
    'Kiosks: 1',
    'Users: 3',
    'Intake keys: 0',
  ]) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
});

it('loads a missing count after Retry', async () => {
  const { admin } = await createOrganization();
  const restore = proxy.failRequests('GET /admin/users', 429, 'rate_limited');
  await openAdmin(admin);
  await screen.findByText('Could not refresh');

  restore();
  await pressButton('Retry');

  expect(await screen.findByLabelText('Users: 1')).toBeOnTheScreen();
});

it('leads to the first set-up step that is not done', async () => {
  const organization = await createOrganization();
  await organization.createKiosk();
  await openAdmin(organization.admin);
  await screen.findByText('1 of 3 steps done');

  await pressButton('Add printer');

  expect(await screen.findByText('New printer')).toBeOnTheScreen();
});

it('removes the set-up guide when its last step is done', async () => {
  const { organization, admin } = await createTeam();
  await organization.createKiosk();
  await openAdmin(admin);
  await screen.findByText('2 of 3 steps done');

  await organization.createPrinter();

  await screen.findByLabelText('Printers: 1');
  expect(screen.queryByText(/steps done$/)).not.toBeOnTheScreen();
});

it('keeps a dismissed set-up guide hidden after a restart', async () => {
  const { admin } = await createOrganization();
  await openAdmin(admin);
  await pressButton('Hide the set-up guide');

  await stopApp();
  await openAdmin(admin);

  await screen.findByLabelText('Kiosks: 0');
  await screen.findByLabelText('Users: 1');
  expect(screen.queryByText(/steps done$/)).not.toBeOnTheScreen();
});
