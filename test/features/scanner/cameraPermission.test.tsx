import { screen } from '@testing-library/react-native';

import type { PermissionStatus } from '../../../src/shared/platform/permissionStatus';
import {
  createOrganization,
  device,
  pressButton,
  setAppState,
} from '../../support';
import { renderScanner } from '../../support/printers';

async function openScanner(permission: PermissionStatus) {
  device.cameraPermission.status = permission;
  const organization = await createOrganization();
  await organization.createPrinter();
  await renderScanner(organization.admin);
}

it('explains the camera permission before it requests it', async () => {
  await openScanner('denied');

  expect(await screen.findByText('Scan with your camera')).toBeOnTheScreen();
  expect(device.cameraPermission.requestCount).toBe(0);
  expect(screen.queryByTestId('scanner-view')).toBeNull();
});

it('starts the camera once the permission is granted', async () => {
  await openScanner('denied');

  await pressButton('Continue');

  expect(await screen.findByTestId('scanner-view')).toBeOnTheScreen();
});

it.each([
  ['Allow camera', 'denied'],
  ['Open settings', 'blocked'],
] as const)('offers %s when the request ends as %s', async (name, result) => {
  device.cameraPermission.requestResult = result;
  await openScanner('denied');

  await pressButton('Continue');

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('opens the system settings while the permission is blocked', async () => {
  await openScanner('blocked');

  await pressButton('Open settings');

  expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('starts the camera on return from granting the permission in the system settings', async () => {
  await openScanner('blocked');
  await screen.findByText('Camera access is off');

  setAppState('background');
  device.cameraPermission.status = 'granted';
  setAppState('active');

  expect(await screen.findByTestId('scanner-view')).toBeOnTheScreen();
});
