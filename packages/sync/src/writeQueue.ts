import {
  MAX_PUSH_LENGTH,
  MAX_PUSH_WRITE_COUNT,
  type Write,
  type WriteResult,
} from '@creator-planner/core/api/sync';
import { COLLECTIONS } from '@creator-planner/core/records/collections';

import type { Entry } from './storage/entry.ts';
import type { EntryTable } from './storage/EntryTable.ts';

export function createWrite({
  collection,
  id,
  updatedAt,
  version,
  authorId,
  record,
}: Entry): Write {
  return { collection, id, updatedAt, baseVersion: version, authorId, record };
}

export function getWriteLength(entry: Entry): number {
  return JSON.stringify(createWrite(entry)).length;
}

/** The pending entries for the next push. An entry that exceeds the push limit is returned alone. */
export function selectBatch(table: EntryTable): Entry[] {
  const candidates = table
    .listUnsyncedEntries()
    .filter((entry) => entry.status === 'pending')
    .sort(
      (left, right) => COLLECTIONS.indexOf(left.collection) - COLLECTIONS.indexOf(right.collection),
    )
    .slice(0, MAX_PUSH_WRITE_COUNT);

  const batch: Entry[] = [];
  let batchLength = 0;
  for (const entry of candidates) {
    batchLength += getWriteLength(entry);
    if (batch.length > 0 && batchLength > MAX_PUSH_LENGTH) break;
    batch.push(entry);
  }
  return batch;
}

/** Returns the entry that replaces the current one, given the server's result for `sentEntry`. */
export function resolveEntry(table: EntryTable, sentEntry: Entry, result: WriteResult): Entry {
  const entry = table.getEntry(sentEntry) ?? sentEntry;

  // An entry edited since it was sent stays pending. Its base advances only over its own write,
  // so it remains concurrent with any change that this device has not displayed.
  if (entry !== sentEntry) {
    return result.status === 'applied' ? { ...entry, version: result.version } : entry;
  }

  switch (result.status) {
    case 'applied':
      return { ...entry, status: 'synced', version: result.version };
    case 'superseded':
      return table.createEntryFromChange(result.current);
    case 'refused':
      return { ...entry, status: 'refused', refusalReason: result.reason };
  }
}

export function requeueRefusedEntries(table: EntryTable): void {
  const entries = table.listUnsyncedEntries().filter((entry) => entry.status === 'refused');
  table.setEntries(entries.map(({ refusalReason, ...entry }) => ({ ...entry, status: 'pending' })));
}

/**
 * After a database restore the server may lack any record, and stored versions mean nothing.
 * A deferred change is dropped, so a locked record keeps its content; its author sends it again.
 */
export function requeueAllEntries(table: EntryTable): void {
  table.clearAudits();

  const entries = COLLECTIONS.flatMap((collection) => table.listEntries(collection));
  table.setEntries(
    entries.map(({ deferredChange, refusalReason, ...entry }) => ({
      ...entry,
      version: 0,
      status: 'pending',
    })),
  );
}
