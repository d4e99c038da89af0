import { isWellFormedCursor } from '@creator-planner/core/api/cursor';
import { hasErrorCode } from '@creator-planner/core/api/errors';
import {
  MAX_PUSH_LENGTH,
  type PullResponse,
  type RefusalReason,
  type Usage,
  type WriteResult,
} from '@creator-planner/core/api/sync';

import type { ApiClient } from './api/ApiClient.ts';
import type { Entry } from './storage/entry.ts';
import type { EntryTable } from './storage/EntryTable.ts';
import type { KeyValueStorage } from './storage/keyValueStorage.ts';
import { CURSOR_KEY, DEVICE_ID_KEY } from './storage/storageKeys.ts';
import {
  createWrite,
  getWriteLength,
  requeueAllEntries,
  resolveEntry,
  selectBatch,
} from './writeQueue.ts';

interface SyncClientOptions {
  table: EntryTable;
  storage: KeyValueStorage;
  api: Pick<ApiClient, 'pushWrites' | 'pullChanges'>;
  createId: () => string;
  /** Called when a pull has read every change. */
  onPulled: (usage: Usage) => void;
  /** Called once for each push in which the server refused a write. */
  onRefusal: (reason: RefusalReason) => void;
}

/** Exchanges the entry table's changes with the server. `SyncScheduler` decides when. */
export class SyncClient {
  readonly #options: SyncClientOptions;
  readonly #deviceId: string;
  #lastRun: Promise<void> = Promise.resolve();

  constructor(options: SyncClientOptions) {
    this.#options = options;

    const storedDeviceId = options.storage.getString(DEVICE_ID_KEY);
    this.#deviceId = storedDeviceId ?? options.createId();
    if (storedDeviceId === undefined) options.storage.set(DEVICE_ID_KEY, this.#deviceId);
  }

  /** Pushes the writes that are pending now, then pulls. Concurrent calls run one at a time. */
  synchronize(): Promise<void> {
    const startRun = (): Promise<void> => this.#exchangeChangesOrRecover();
    this.#lastRun = this.#lastRun.then(startRun, startRun);
    return this.#lastRun;
  }

  async #exchangeChangesOrRecover(): Promise<void> {
    const cursor = this.#options.storage.getString(CURSOR_KEY);
    if (cursor !== undefined && !isWellFormedCursor(cursor)) this.#resetSyncState();

    try {
      await this.#exchangeChanges();
    } catch (error) {
      if (!hasErrorCode(error, 'epoch_mismatch')) throw error;
      this.#resetSyncState();
      await this.#exchangeChanges();
    }
  }

  /** The cursor is removed last, so a restart in between repeats the reset. */
  #resetSyncState(): void {
    requeueAllEntries(this.#options.table);
    this.#options.storage.remove(CURSOR_KEY);
  }

  async #exchangeChanges(): Promise<void> {
    // Without a cursor there is no epoch, and a restore that loses the push would go undetected.
    if (this.#options.storage.getString(CURSOR_KEY) === undefined) await this.#pullChanges();

    await this.#pushPendingWrites();
    await this.#pullChanges();
  }

  async #pushPendingWrites(): Promise<void> {
    const { table, onRefusal } = this.#options;

    // Edits made during the run do not extend it, so continuous typing cannot keep it going.
    const initialEntries = table.listUnsyncedEntries().filter(({ status }) => status === 'pending');
    while (initialEntries.some((entry) => table.getEntry(entry) === entry)) {
      const batch = selectBatch(table);
      const results = await this.#sendBatch(batch);

      const entries = batch.map((entry, index) => {
        const result = results[index];
        if (!result) throw new RangeError(`Push response has no result at index ${index}`);
        return resolveEntry(table, entry, result);
      });
      table.setEntries(entries);

      const refusalReason = entries.find((entry) => entry.refusalReason)?.refusalReason;
      if (refusalReason) onRefusal(refusalReason);
    }
  }

  async #sendBatch(batch: Entry[]): Promise<WriteResult[]> {
    if (batch.length === 1 && batch.some((entry) => getWriteLength(entry) > MAX_PUSH_LENGTH)) {
      const message = `record exceeds ${MAX_PUSH_LENGTH} characters as JSON`;
      return [{ status: 'refused', reason: 'too_large', message }];
    }

    const { results } = await this.#options.api.pushWrites({
      deviceId: this.#deviceId,
      cursor: this.#options.storage.getString(CURSOR_KEY),
      writes: batch.map(createWrite),
    });
    return results;
  }

  async #pullChanges(): Promise<void> {
    const { api, table, storage, onPulled } = this.#options;

    let page: PullResponse | undefined;
    do {
      page = await api.pullChanges(page?.cursor ?? storage.getString(CURSOR_KEY));
      table.applyChanges(page.changes);
      // The cursor is stored last, so a restart in between pulls the page again.
      storage.set(CURSOR_KEY, page.cursor);
    } while (page.hasMore);

    onPulled(page.usage);
  }
}
