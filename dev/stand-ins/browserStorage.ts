import type { SecureStorage } from '../../src/shared/platform/secureStorage';

/** Keeps the keychain's entries in localStorage, unencrypted. */
export const browserStorage: SecureStorage = {
  getItem: key => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  removeItem: key => Promise.resolve(localStorage.removeItem(key)),
};
