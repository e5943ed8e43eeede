/** The install marker that decides when the Keychain is cleared. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';

import { runOncePerInstallation } from '../../../src/shared/platform/native/installMarker';

beforeEach(clearAllMockStorages);

it('runs the action on the first launch only', async () => {
  const action = jest.fn();

  await runOncePerInstallation(action);
  await runOncePerInstallation(action);

  expect(action).toHaveBeenCalledTimes(1);
});

it('runs the action again after a reinstall', async () => {
  const action = jest.fn();
  await runOncePerInstallation(action);

  clearAllMockStorages();
  await runOncePerInstallation(action);

  expect(action).toHaveBeenCalledTimes(2);
});

it('keeps the marker when the app clears its caches', async () => {
  const action = jest.fn();
  await runOncePerInstallation(action);

  await AsyncStorage.clear();
  await runOncePerInstallation(action);

  expect(action).toHaveBeenCalledTimes(1);
});

it('retries a failed action on the next launch', async () => {
  const action = jest.fn().mockRejectedValueOnce(new Error('keychain locked'));
  await expect(runOncePerInstallation(action)).rejects.toThrow('locked');

  await runOncePerInstallation(action);

  expect(action).toHaveBeenCalledTimes(2);
});
