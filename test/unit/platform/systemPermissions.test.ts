/** The permission adapters, against react-native-permissions' own mock. */
import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  request,
  requestNotifications,
} from 'react-native-permissions';

import { nativePhotoPicker } from '../../../src/shared/platform/native/nativePhotoPicker';
import { nativePushGateway } from '../../../src/shared/platform/native/nativePushGateway';
import { cameraPermission } from '../../../src/shared/platform/native/systemPermissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual<object>('react-native-permissions/mock'),
);

describe('camera permission', () => {
  // The mock grants this request, which resets a remembered `blocked` status.
  beforeEach(() => cameraPermission.requestAccess());

  it("requests the current platform's camera permission", () => {
    expect(request).toHaveBeenLastCalledWith(
      `${Platform.OS}.permission.CAMERA`,
    );
  });

  it.each([
    ['granted', 'granted'],
    ['limited', 'granted'],
    ['denied', 'denied'],
    ['blocked', 'blocked'],
    ['unavailable', 'blocked'],
  ] as const)('maps the system status %s to %s', async (status, expected) => {
    jest.mocked(check).mockResolvedValueOnce(status);

    expect(await cameraPermission.getStatus()).toBe(expected);
  });

  it.each([
    ['denied', 'blocked'],
    ['granted', 'granted'],
  ] as const)(
    'maps %s to %s after a blocked request',
    async (status, expected) => {
      jest.mocked(request).mockResolvedValueOnce('blocked');
      await cameraPermission.requestAccess();

      jest.mocked(check).mockResolvedValueOnce(status);

      expect(await cameraPermission.getStatus()).toBe(expected);
    },
  );

  it('stops a camera photo when the user denies it', async () => {
    jest.mocked(request).mockResolvedValueOnce('denied');

    const result = await nativePhotoPicker.pickPhoto('camera');

    expect(result).toEqual({ status: 'permission_denied' });
  });
});

describe('push gateway', () => {
  it("reports the system's notification permission", async () => {
    jest
      .mocked(checkNotifications)
      .mockResolvedValueOnce({ status: 'blocked', settings: {} });

    expect(await nativePushGateway.permissionStatus()).toBe('blocked');
  });

  it("returns the user's answer to the permission prompt", async () => {
    jest
      .mocked(requestNotifications)
      .mockResolvedValueOnce({ status: 'denied', settings: {} });

    expect(await nativePushGateway.requestPermission()).toBe('denied');
  });
});
