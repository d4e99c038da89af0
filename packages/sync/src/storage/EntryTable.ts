import type { Change } from '@creator-planner/core/api/sync';
import type { Collection, RecordAddress } from '@creator-planner/core/records/collections';

import { createSyncedEntry, type Entry } from './entry.ts';
import { ensureFormatVersion } from './formatVersion.ts';
import type { KeyValueStorage } from './keyValueStorage.ts';
import { loadEntries } from './loadEntries.ts';
import { getEntryKey } from './storageKeys.ts';

type EntryListener = (changedEntries: Entry[]) => void;

/** The entries of one account, held in memory and written through to storage. */
export class EntryTable {
  readonly #storage: KeyValueStorage;
  readonly #collections = new Map<Collection, Map<string, Entry>>();
  readonly #unsyncedEntries = new Set<Entry>();
  /** By storage key, the entries that storage has not accepted yet. */
  readonly #unpersistedEntries = new Map<string, Entry>();
  readonly #locks = new Set<RecordAddress>();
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

  /**
   * Returns only when every entry of the table is persisted. If storage throws, the entries stay in
   * memory, from where they can still be pushed, and the next call stores them again.
   */
  setEntries(entries: Entry[]): void {
    for (const entry of entries) {
      this.#indexEntry(entry);
      this.#unpersistedEntries.set(getEntryKey(entry), entry);
    }

    try {
      for (const [key, entry] of this.#unpersistedEntries) {
        this.#storage.set(key, JSON.stringify(entry));
        this.#unpersistedEntries.delete(key);
      }
    } finally {
      this.#notifyListeners(entries);
    }
  }

  clearAudits(): void {
    const entries = this.listEntries('audits');
    for (const key of entries.map(getEntryKey)) {
      this.#storage.remove(key);
      this.#unpersistedEntries.delete(key);
    }
    this.#collections.delete('audits');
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
    if (!entry || !this.#isLocked(change)) return createSyncedEntry(change);
    return { ...entry, status: 'synced', deferredChange: change };
  }

  /** Defers server changes to a record until the returned function is called. */
  lockEntry({ collection, id }: RecordAddress): () => void {
    const lock = { collection, id };
    this.#locks.add(lock);

    return () => {
      this.#locks.delete(lock);
      const deferredChange = this.getEntry(lock)?.deferredChange;
      if (!deferredChange || this.#isLocked(lock)) return;

      // No storage write is needed: the stored entry has the change, and loading applies it.
      const entry = createSyncedEntry(deferredChange);
      this.#indexEntry(entry);
      this.#notifyListeners([entry]);
    };
  }

  subscribe(listener: EntryListener): () => void {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  }

  #isLocked({ collection, id }: RecordAddress): boolean {
    return Array.from(this.#locks).some((lock) => lock.collection === collection && lock.id === id);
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
