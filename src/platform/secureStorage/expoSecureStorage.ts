import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from './types';

// Not THIS_DEVICE_ONLY: iOS moves the database to a new phone, where it opens only if its key moves too.
const OPTIONS: SecureStore.SecureStoreOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const expoSecureStorage: SecureStorage = {
  getSecret: (name) => SecureStore.getItemAsync(name, OPTIONS),
  setSecret: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
  deleteSecret: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
