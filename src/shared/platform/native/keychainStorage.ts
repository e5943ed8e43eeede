/** SecureStorage on the iOS Keychain and Android Keystore, one service a key. */
import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecureStorage } from '../secureStorage';
import { runOncePerInstallation } from './installMarker';

async function clearKeychain(): Promise<void> {
  const services = await getAllGenericPasswordServices();
  await Promise.all(services.map(service => resetGenericPassword({ service })));
}

// The iOS Keychain survives an uninstall, and would restore the old session.
function clearPreviousInstallation(): Promise<void> {
  return runOncePerInstallation(clearKeychain);
}

export function createKeychainStorage(): SecureStorage {
  return {
    async getItem(key) {
      await clearPreviousInstallation();
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    },
    async setItem(key, value) {
      await clearPreviousInstallation();
      await setGenericPassword(key, value, {
        service: key,
        // A token refresh can finish after the screen has locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    async removeItem(key) {
      await clearPreviousInstallation();
      await resetGenericPassword({ service: key });
    },
  };
}
