import type { KeyValueStorage } from '@creator-planner/sync/storage/keyValueStorage';

import type { Services } from '../../services/services.ts';

// 24 bytes are 32 characters of Base64, the longest key that MMKV accepts.
const KEY_BYTE_COUNT = 24;

export interface AccountStorage extends KeyValueStorage {
  /** Turns later calls into no-ops, so a response that arrives after sign-out stores nothing. */
  close(): void;
}

function getStorageId(userId: string): string {
  return `account-${userId}`;
}

function getOrCreateKey({ storage, secureStore, device }: Services, storageId: string): string {
  const storedKey = secureStore.getSecret(storageId);
  if (storedKey !== null) return storedKey;

  // A device restore can bring back the file without its key. The first pull refills the cache.
  storage.deleteStorage(storageId);
  const key = btoa(String.fromCharCode(...device.createRandomBytes(KEY_BYTE_COUNT)));
  secureStore.setSecret(storageId, key);
  return key;
}

/** Opens the account's encrypted storage, and creates it if it is missing. */
export function openAccountStorage(services: Services, userId: string): AccountStorage {
  const storageId = getStorageId(userId);
  const encryptionKey = getOrCreateKey(services, storageId);
  let instance: KeyValueStorage | null = services.storage.openStorage(storageId, encryptionKey);

  return {
    getString: (key) => instance?.getString(key),
    set: (key, value) => instance?.set(key, value),
    remove: (key) => instance?.remove(key),
    getAllKeys: () => instance?.getAllKeys() ?? [],
    close() {
      instance = null;
    },
  };
}

export function deleteAccountStorage({ storage, secureStore }: Services, userId: string): void {
  storage.deleteStorage(getStorageId(userId));
  void secureStore.deleteSecret(getStorageId(userId));
}
