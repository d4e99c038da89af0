import { ApiClient } from '@creator-planner/sync/api/ApiClient';
import { RecordStore } from '@creator-planner/sync/RecordStore';
import { EntryTable } from '@creator-planner/sync/storage/EntryTable';
import { SyncClient } from '@creator-planner/sync/SyncClient';

import { createFailingStorage } from './failingStorage.ts';
import { createFaultyNetwork } from './faultyNetwork.ts';
import { TEST_NOW } from './testClock.ts';

/** The app's store and sync client, on a storage, a network and a clock that the test controls. */
export function createSyncDevice({ url, token, storage = createFailingStorage() } = {}) {
  const device = {
    storage,
    network: createFaultyNetwork(),
    timeMs: Date.parse(TEST_NOW),
    refusalReasons: [],
    storageErrors: [],

    synchronize: () => device.client.synchronize(),

    /** Discards everything that is only in memory, as the end of the app's process does. */
    restart() {
      const table = new EntryTable(storage);
      device.table = table;
      device.api = new ApiClient({ baseUrl: url, token, fetch: device.network.fetch });
      device.store = new RecordStore({
        table,
        getTimeMs: () => device.timeMs,
        onStorageError: (error) => device.storageErrors.push(error),
      });
      device.client = new SyncClient({
        table,
        storage,
        api: device.api,
        createId: () => crypto.randomUUID(),
        onPulled: (usage) => (device.usage = usage),
        onRefusal: (reason) => device.refusalReasons.push(reason),
      });
    },
  };
  device.restart();
  return device;
}

/** Creates `deviceCount` devices of one account, each with the account's records already pulled. */
export async function createSyncedDevices({ url }, { token }, deviceCount) {
  const devices = Array.from({ length: deviceCount }, () => createSyncDevice({ url, token }));
  for (const device of devices) await device.synchronize();
  return devices;
}

/** The second round delivers the writes of the later devices to the earlier ones. */
export async function synchronizeDevices(devices) {
  for (const device of [...devices, ...devices]) await device.synchronize();
}

export function listDraftBodies(drafts) {
  return drafts.map((draft) => draft.body).sort();
}
