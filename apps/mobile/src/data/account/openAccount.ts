import { ApiClient } from '@creator-planner/sync/api/ApiClient';
import { RecordStore } from '@creator-planner/sync/RecordStore';
import { EntryTable } from '@creator-planner/sync/storage/EntryTable';
import type { KeyValueStorage } from '@creator-planner/sync/storage/keyValueStorage';
import { SyncClient } from '@creator-planner/sync/SyncClient';

import type { Services } from '../../services/services.ts';
import { showToast } from '../../ui/toast.ts';

import { LocalStore } from './LocalStore.ts';
import { CLOCK_TIME_MS, CONNECTION, LAST_SYNCED_AT, USAGE } from './localValues.ts';

const MIN_REFUSAL_TOAST_INTERVAL_MS = 60_000;

export interface Session {
  userId: string;
  email: string;
  token: string;
}

/** The stores and clients of the signed-in account. */
export interface Account extends Omit<Session, 'token'> {
  store: RecordStore;
  /** The sync state of the records. Read and edit records through `store`. */
  table: EntryTable;
  localStore: LocalStore;
  api: ApiClient;
  syncClient: SyncClient;
  createId: () => string;
  getTimestamp: () => string;
}

interface AccountOptions {
  session: Session;
  storage: KeyValueStorage;
  onUnauthorized: () => void;
}

export function openAccount(
  { apiUrl, network, device, diagnostics }: Services,
  { session: { userId, email, token }, storage, onUnauthorized }: AccountOptions,
): Account {
  const { createId, getTimeMs } = device;

  function getTimestamp(): string {
    return new Date(getTimeMs()).toISOString();
  }

  function handleStorageError(error: unknown): void {
    diagnostics.logError(error, 'storage');
    showToast({ message: 'Couldn’t save on this phone. Free up some space.', isError: true });
  }

  const table = new EntryTable(storage);
  const store = new RecordStore({ table, getTimeMs, onStorageError: handleStorageError });
  const localStore = new LocalStore(storage, handleStorageError);
  localStore.setValue(CLOCK_TIME_MS, getTimeMs());

  const api = new ApiClient({
    baseUrl: apiUrl,
    fetch: network.fetch,
    token,
    onUnauthorized,
    onReachability: (isServerReachable) =>
      localStore.updateValue(CONNECTION, { isServerReachable }),
  });

  let lastRefusalTimeMs = 0;
  const syncClient = new SyncClient({
    table,
    storage,
    api,
    createId,
    onPulled(usage) {
      localStore.setValue(USAGE, usage);
      localStore.setValue(LAST_SYNCED_AT, getTimestamp());
    },
    onRefusal(reason) {
      // Typing in a refused record has it refused again at every push.
      if (getTimeMs() - lastRefusalTimeMs < MIN_REFUSAL_TOAST_INTERVAL_MS) return;
      lastRefusalTimeMs = getTimeMs();

      diagnostics.logEvent({ name: 'write_refused', reason });
      showToast({ message: 'A change couldn’t sync. It’s safe on this phone.', isError: true });
    },
  });

  return { userId, email, store, table, localStore, api, syncClient, createId, getTimestamp };
}
