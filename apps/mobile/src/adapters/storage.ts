import * as ExpoSecureStore from 'expo-secure-store';
import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';

import type { SecureStore, StorageFactory } from '../services/services.ts';

export function createStorageFactory(): StorageFactory {
  const openInstances = new Map<string, MMKV>();

  return {
    openStorage(id, encryptionKey) {
      const instance =
        openInstances.get(id) ??
        createMMKV({
          id,
          ...(encryptionKey && { encryptionKey, encryptionType: 'AES-256' }),
          // By default one checksum error discards the whole file, including unsynced edits.
          recoveryStrategy: 'recover-on-error',
        });
      openInstances.set(id, instance);
      return instance;
    },
    deleteStorage(id) {
      // `deleteMMKV` frees an open instance, which the library's foreground listener then uses.
      const instance = openInstances.get(id);
      if (instance) instance.clearAll();
      else deleteMMKV(id);
    },
  };
}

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
