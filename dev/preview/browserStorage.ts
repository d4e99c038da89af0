import type { SecureStore, StorageFactory } from '../../apps/mobile/src/services/services.ts';

function listKeys(id: string): string[] {
  const prefix = `${id}:`;
  return Object.keys(localStorage)
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length));
}

/** Unencrypted `localStorage`, in place of MMKV. */
export const browserStorage: StorageFactory = {
  openStorage: (id) => ({
    getString: (key) => localStorage.getItem(`${id}:${key}`) ?? undefined,
    set: (key, value) => localStorage.setItem(`${id}:${key}`, value),
    remove: (key) => localStorage.removeItem(`${id}:${key}`),
    getAllKeys: () => listKeys(id),
  }),
  deleteStorage(id) {
    for (const key of listKeys(id)) localStorage.removeItem(`${id}:${key}`);
  },
};

const secrets = browserStorage.openStorage('secrets');

export const browserSecureStore: SecureStore = {
  getSecret: (key) => secrets.getString(key) ?? null,
  setSecret: (key, value) => secrets.set(key, value),
  deleteSecret: async (key) => secrets.remove(key),
};
