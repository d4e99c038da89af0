import type { Change } from '@creator-planner/core/api/sync';
import {
  type Collection,
  getRecordKey,
  type RecordAddress,
} from '@creator-planner/core/records/collections';

import { createSyncedEntry, type Entry } from './entry.ts';
import { ensureFormatVersion } from './formatVersion.ts';
import type { KeyValueStorage } from './keyValueStorage.ts';
import { loadEntries } from './loadEntries.ts';
import { ENTRY_KEY_PREFIX } from './storageKeys.ts';

type EntryListener = (changedEntries: Entry[]) => void;

/** The entries of one account, held in memory and written through to storage. */
export class EntryTable {
  readonly #storage: KeyValueStorage;
  readonly #collections = new Map<Collection, Map<string, Entry>>();
  readonly #unsyncedEntries = new Set<Entry>();
  readonly #lockCounts = new Map<string, number>();
  readonly #listeners = new Set<EntryListener>();

  constructor(storage: KeyValueStorage) {
    ensureFormatVersion(storage);
    this.#storage = storage;
    for (const entry of loadEntries(storage)) this.#indexEntry(entry);
  }

  getEntry({ collection, id }: RecordAddress): Entry | undefined {
    return this.#collections.get(collection)?.get(id);
  }

  listEntries(collection: Collection): Entry[] {
    return Array.from(this.#collections.get(collection)?.values() ?? []);
  }

  /** The pending and refused entries. */
  listUnsyncedEntries(): Entry[] {
    return Array.from(this.#unsyncedEntries);
  }

  /** If storage fails, the entries stay in memory, from where they can still be pushed. */
  setEntries(entries: Entry[]): void {
    for (const entry of entries) this.#indexEntry(entry);
    try {
      for (const entry of entries) {
        this.#storage.set(ENTRY_KEY_PREFIX + getRecordKey(entry), JSON.stringify(entry));
      }
    } finally {
      this.#notifyListeners(entries);
    }
  }

  clearAudits(): void {
    const entries = this.listEntries('audits');
    this.#collections.delete('audits');
    for (const entry of entries) this.#storage.remove(ENTRY_KEY_PREFIX + getRecordKey(entry));
    this.#notifyListeners(entries);
  }

  /** Applies server changes, except to entries with a local edit: a push resolves those. */
  applyChanges(changes: Change[]): void {
    const newChanges = changes.filter((change) => {
      const entry = this.getEntry(change);
      if (!entry) return true;
      return entry.status === 'synced' && change.version > (entry.deferredChange ?? entry).version;
    });
    this.setEntries(newChanges.map((change) => this.createEntryFromChange(change)));
  }

  /** The entry after `change` is accepted. A locked record keeps its content until unlocked. */
  createEntryFromChange(change: Change): Entry {
    const entry = this.getEntry(change);
    if (!entry || !this.#lockCounts.has(getRecordKey(change))) return createSyncedEntry(change);
    return { ...entry, status: 'synced', deferredChange: change };
  }

  /** Defers server changes to a record until the returned function is called. */
  lockEntry(address: RecordAddress): () => void {
    const key = getRecordKey(address);
    this.#lockCounts.set(key, (this.#lockCounts.get(key) ?? 0) + 1);

    return () => {
      const lockCount = (this.#lockCounts.get(key) ?? 1) - 1;
      if (lockCount > 0) {
        this.#lockCounts.set(key, lockCount);
        return;
      }

      this.#lockCounts.delete(key);
      const deferredChange = this.getEntry(address)?.deferredChange;
      if (deferredChange) this.setEntries([createSyncedEntry(deferredChange)]);
    };
  }

  subscribe(listener: EntryListener): () => void {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  }

  #indexEntry(entry: Entry): void {
    const entriesById = this.#collections.get(entry.collection) ?? new Map<string, Entry>();
    const previousEntry = entriesById.get(entry.id);
    if (previousEntry) this.#unsyncedEntries.delete(previousEntry);
    if (entry.status !== 'synced') this.#unsyncedEntries.add(entry);

    this.#collections.set(entry.collection, entriesById.set(entry.id, entry));
  }

  #notifyListeners(entries: Entry[]): void {
    if (entries.length === 0) return;
    for (const listener of this.#listeners) listener(entries);
  }
}
