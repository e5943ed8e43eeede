/** The Keychain adapter, on a stub of the library's native module. */
import { NativeModules } from 'react-native';

import type * as KeychainStorageModule from '../../../src/shared/platform/native/keychainStorage';

it('recovers after the first clearing of the Keychain failed', async () => {
  NativeModules.RNKeychainManager = {
    getAllGenericPasswordServices: jest
      .fn()
      .mockRejectedValueOnce(new Error('keychain locked'))
      .mockResolvedValue([]),
    getGenericPasswordForOptions: jest.fn().mockResolvedValue(false),
    getConstants: () => ({}),
  };
  // The library looks its native module up when it is imported.
  const { createKeychainStorage } = jest.requireActual<
    typeof KeychainStorageModule
  >('../../../src/shared/platform/native/keychainStorage');
  const storage = createKeychainStorage();
  await expect(storage.getItem('tokens')).rejects.toThrow('locked');

  expect(await storage.getItem('tokens')).toBeNull();
});
