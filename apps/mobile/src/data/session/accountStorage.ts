import type { KeyValueStorage } from '@creator-planner/sync/storage/keyValueStorage';

import type { Services } from '../../services/services.ts';

// 24 bytes are 32 characters of Base64, the longest key that MMKV accepts.
const KEY_BYTE_COUNT = 24;

export interface AccountStorage extends KeyValueStorage {
  /** Turns later calls into no-ops, so a response that arrives after sign-out stores nothing. */
  close(): void;
}

/** Unencrypted. It holds only the ids that select an account's encrypted storage. */
export function openDeviceStorage({ storage }: Services): KeyValueStorage {
  return storage.openStorage('device');
}

function getStorageIdKey(userId: string): string {
  return `storageId/${userId}`;
}

export function deleteAccountStorage(services: Services, userId: string): void {
  const deviceStorage = openDeviceStorage(services);
  const storageId = deviceStorage.getString(getStorageIdKey(userId));
  if (storageId === undefined) return;

  services.storage.deleteStorage(storageId);
  void services.secureStore.deleteSecret(storageId);
  deviceStorage.remove(getStorageIdKey(userId));
}

/** Each key gets a new storage id, because MMKV keeps an id's first key until the process ends. */
function createEncryptedStorage(services: Services, userId: string): KeyValueStorage {
  const { storage, secureStore, device } = services;
  const storageId = `account-${userId}-${device.createId()}`;
  const encryptionKey = btoa(String.fromCharCode(...device.createRandomBytes(KEY_BYTE_COUNT)));

  secureStore.setSecret(storageId, encryptionKey);
  openDeviceStorage(services).set(getStorageIdKey(userId), storageId);
  return storage.openStorage(storageId, encryptionKey);
}

function openEncryptedStorage(services: Services, userId: string): KeyValueStorage {
  const storageId = openDeviceStorage(services).getString(getStorageIdKey(userId));
  const encryptionKey = storageId && services.secureStore.getSecret(storageId);
  if (storageId && encryptionKey) return services.storage.openStorage(storageId, encryptionKey);

  // A device restore can bring back the file without its key. The first pull refills the cache.
  deleteAccountStorage(services, userId);
  return createEncryptedStorage(services, userId);
}

/** Opens the account's encrypted storage, and creates it if it is missing. */
export function openAccountStorage(services: Services, userId: string): AccountStorage {
  let instance: KeyValueStorage | null = openEncryptedStorage(services, userId);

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
