import * as ExpoSecureStore from 'expo-secure-store';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';

import type { SecureStore, StorageFactory } from '../services/services.ts';

export const storage: StorageFactory = {
  openStorage: (id, encryptionKey) =>
    createMMKV({
      id,
      ...(encryptionKey && { encryptionKey, encryptionType: 'AES-256' }),
      // By default one checksum error discards the whole file, including unsynced edits.
      recoveryStrategy: 'recover-on-error',
    }),
  deleteStorage: (id) => void deleteMMKV(id),
};

// A key that moved to another phone would open a copy of the cache, including its device id. The
// server would then treat two phones as one, and not detect their conflicts.
const SECURE_STORE_OPTIONS = {
  keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureStore: SecureStore = {
  getSecret: (key) => ExpoSecureStore.getItem(key, SECURE_STORE_OPTIONS),
  setSecret: (key, value) => ExpoSecureStore.setItem(key, value, SECURE_STORE_OPTIONS),
  deleteSecret: (key) => ExpoSecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
};
