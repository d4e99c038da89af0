import { isWellFormedCursor, rewindCursor } from '@creator-planner/core/api/cursor';

import { createSyncedEntry, type Entry } from './entry.ts';
import type { KeyValueStorage } from './keyValueStorage.ts';
import { CURSOR_KEY, ENTRY_KEY_PREFIX, getEntryKey, UNREADABLE_KEY_PREFIX } from './storageKeys.ts';

// Schema validation is omitted: it would multiply the start time, and a refused record must load.
function parseEntry(key: string, json: string): Entry | null {
  try {
    const entry: Entry = JSON.parse(json);
    return key === getEntryKey(entry) ? entry : null;
  } catch {
    return null;
  }
}

/** Renames an unreadable `key`, and rewinds the cursor so the next pull restores the record. */
function quarantineEntry(storage: KeyValueStorage, key: string, json: string): void {
  const cursor = storage.getString(CURSOR_KEY);
  if (cursor && isWellFormedCursor(cursor)) storage.set(CURSOR_KEY, rewindCursor(cursor));

  storage.set(UNREADABLE_KEY_PREFIX + key, json);
  storage.remove(key);
}

export function loadEntries(storage: KeyValueStorage): Entry[] {
  const entries: Entry[] = [];
  for (const key of storage.getAllKeys()) {
    if (!key.startsWith(ENTRY_KEY_PREFIX)) continue;

    const json = storage.getString(key) ?? '';
    const entry = parseEntry(key, json);
    if (entry === null) {
      quarantineEntry(storage, key, json);
    } else {
      // Locks end with the process, so a deferred change applies now.
      entries.push(entry.deferredChange ? createSyncedEntry(entry.deferredChange) : entry);
    }
  }
  return entries;
}
