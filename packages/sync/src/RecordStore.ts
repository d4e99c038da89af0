import {
  type Collection,
  getRecordKey,
  type RecordTypes,
  type WritableCollection,
} from '@creator-planner/core/records/collections';

import type { Entry } from './storage/entry.ts';
import type { EntryTable } from './storage/EntryTable.ts';

/** A record before the store has stamped it. */
export type RecordInput<Name extends Collection> = Omit<RecordTypes[Name], 'updatedAt'> & {
  id: string;
};

interface RecordStoreOptions {
  table: EntryTable;
  getTimeMs: () => number;
  /** Called when an edit is held in memory but could not be persisted. */
  onStorageError: (error: unknown) => void;
}

/** The app's synchronous view of an account's records. Every edit is persisted and queued. */
export class RecordStore {
  readonly #options: RecordStoreOptions;
  readonly #listCache = new Map<Collection, readonly unknown[]>();
  /** By record key, the function that releases the lock on a hidden record. */
  readonly #hiddenRecords = new Map<string, () => void>();
  readonly #listeners = new Set<() => void>();

  constructor(options: RecordStoreOptions) {
    this.#options = options;
    options.table.subscribe((entries) =>
      this.#invalidate(entries.map((entry) => entry.collection)),
    );
  }

  getRecord<Name extends Collection>(collection: Name, id: string): RecordTypes[Name] | undefined {
    if (this.isHidden(collection, id)) return undefined;
    const record = this.#options.table.getEntry({ collection, id })?.record ?? undefined;
    return record as RecordTypes[Name] | undefined;
  }

  /** In no particular order. The array keeps its identity until the collection changes. */
  listRecords<Name extends Collection>(collection: Name): readonly RecordTypes[Name][] {
    if (!this.#listCache.has(collection)) {
      const records = this.#options.table
        .listEntries(collection)
        .filter((entry) => entry.record !== null && !this.isHidden(collection, entry.id))
        .map((entry) => entry.record);
      this.#listCache.set(collection, records);
    }
    return this.#listCache.get(collection) as readonly RecordTypes[Name][];
  }

  saveRecord<Name extends WritableCollection>(collection: Name, input: RecordInput<Name>): void {
    this.#writeEntry(collection, input.id, input);
  }

  /** Does nothing if the record no longer exists. */
  updateRecord<Name extends WritableCollection>(
    collection: Name,
    id: string,
    changes: Partial<RecordInput<Name>>,
  ): void {
    const record = this.getRecord(collection, id);
    if (record) this.#writeEntry(collection, id, { ...record, ...changes });
  }

  deleteRecord(collection: WritableCollection, id: string): void {
    if (this.#options.table.getEntry({ collection, id })?.record) {
      this.#writeEntry(collection, id, null);
    }
  }

  /**
   * Defers server changes to a record until the returned function is called. An edit made meanwhile
   * is concurrent with the deferred change, so the server keeps both texts.
   */
  lockRecord(collection: WritableCollection, id: string): () => void {
    return this.#options.table.lockEntry({ collection, id });
  }

  /** Hides and locks a record, in memory only, until it is unhidden, saved or deleted. */
  hideRecord(collection: WritableCollection, id: string): void {
    if (this.isHidden(collection, id)) return;
    this.#hiddenRecords.set(getRecordKey({ collection, id }), this.lockRecord(collection, id));
    this.#invalidate([collection]);
  }

  unhideRecord(collection: WritableCollection, id: string): void {
    const key = getRecordKey({ collection, id });
    const unlockRecord = this.#hiddenRecords.get(key);
    if (!unlockRecord) return;

    this.#hiddenRecords.delete(key);
    unlockRecord();
    this.#invalidate([collection]);
  }

  isHidden(collection: Collection, id: string): boolean {
    return (
      this.#hiddenRecords.size > 0 && this.#hiddenRecords.has(getRecordKey({ collection, id }))
    );
  }

  subscribe(listener: () => void): () => void {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  }

  /** Later than the entry it replaces, so a wrong device clock cannot make an edit lose. */
  #createTimestamp(entry: Entry | undefined): string {
    const previousTimeMs = entry ? Date.parse((entry.deferredChange ?? entry).updatedAt) : 0;
    return new Date(Math.max(this.#options.getTimeMs(), previousTimeMs + 1)).toISOString();
  }

  #writeEntry(collection: WritableCollection, id: string, fields: object | null): void {
    const { table, onStorageError } = this.#options;
    const previousEntry = table.getEntry({ collection, id });
    const version = previousEntry?.version ?? 0;
    const updatedAt = this.#createTimestamp(previousEntry);
    const record = fields && ({ ...fields, id, updatedAt } as Entry['record']);

    try {
      table.setEntries([{ collection, id, version, updatedAt, record, status: 'pending' }]);
    } catch (error) {
      onStorageError(error);
    }
    this.unhideRecord(collection, id);
  }

  #invalidate(collections: Collection[]): void {
    for (const collection of collections) this.#listCache.delete(collection);
    for (const listener of this.#listeners) listener();
  }
}
