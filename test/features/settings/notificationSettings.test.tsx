/** The profile, the notification switches and the push permission. */
import { screen, waitFor } from '@testing-library/react-native';

import { updatePreference } from '../../../src/features/settings/services/preferenceService';
import type { Profile } from '../../../src/shared/api/types';
import { synchronize } from '../../../src/shared/services/syncService';
import { getProfile } from '../../../src/shared/store/sessionStore';
import {
  createTeam,
  device,
  disconnectNetwork,
  pressButton,
  pressControl,
  proxy,
  renderApp,
  setAppState,
  waitForSynchronization,
} from '../../support';

async function openSettings() {
  const { technician } = await createTeam({ name: 'Lakeside Print' });
  await renderApp(technician);
  await pressButton('Settings');
  return technician;
}

it('shows the name, role and organization', async () => {
  await openSettings();

  expect(await screen.findByText('Tess Novak')).toBeOnTheScreen();
  expect(screen.getByText('Technician · Lakeside Print')).toBeOnTheScreen();
});

it('saves a notification preference', async () => {
  const technician = await openSettings();

  await pressControl('switch', 'New urgent tasks');

  await waitFor(async () => {
    const { data } = await technician.api.get<Profile>('/me');
    expect(data.user.notifyPrefs).toMatchObject({
      newUrgent: false,
      assigned: true,
    });
  });
});

it('keeps a preference when the response for another one arrives late', async () => {
  const technician = await openSettings();
  const release = proxy.holdResponses('PATCH /me');
  const firstUpdate = updatePreference('newUrgent', false);
  await proxy.waitForRequest('PATCH /me');
  await waitForSynchronization();
  await technician.api.patch('/me', { notifyPrefs: { assigned: false } });
  await synchronize();

  release();
  await firstUpdate;

  expect(getProfile().user.notifyPrefs).toMatchObject({
    assigned: false,
    newUrgent: false,
  });
});

it('restores a switch when saving it fails', async () => {
  await openSettings();
  proxy.failRequests('PATCH /me');

  await pressControl('switch', 'New urgent tasks');

  await screen.findByText('Could not save this setting');
  expect(
    await screen.findByRole('switch', {
      name: 'New urgent tasks',
      checked: true,
    }),
  ).toBeOnTheScreen();
});

it('disables the switches while offline', async () => {
  await openSettings();

  disconnectNetwork();

  expect(
    await screen.findByRole('switch', { name: 'Assigned to me' }),
  ).toBeDisabled();
});

it('links to the system settings from the warning when the permission is blocked', async () => {
  device.pushPermission.status = 'blocked';
  await openSettings();
  await screen.findByText('Push notifications are off');

  await pressButton('Open system settings');

  expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('reads the permission again on return from the system settings', async () => {
  device.pushPermission.status = 'blocked';
  await openSettings();
  await screen.findByText('Push notifications are off');

  setAppState('background');
  device.pushPermission.status = 'granted';
  setAppState('active');

  expect(await screen.findByText('Allowed')).toBeOnTheScreen();
});

it('registers the push token once the user allows notifications', async () => {
  device.pushPermission.status = 'denied';
  await openSettings();

  await pressButton('Allow notifications');

  await waitFor(() =>
    expect(device.pushGateway.calls).toEqual([
      { method: 'register', token: device.pushGateway.token },
    ]),
  );
});
