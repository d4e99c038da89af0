import type { Change, RefusalReason } from '@creator-planner/core/api/sync';

/**
 * A record or tombstone together with its sync state. Both are stored under one key, so an edit and
 * its pending status are persisted atomically. `version` is the server version that the
 * content is based on.
 */
export interface Entry extends Change {
  status: 'synced' | 'pending' | 'refused';
  refusalReason?: RefusalReason;
  /** A newer server state that arrived while the record was locked. */
  deferredChange?: Change;
}

export function createSyncedEntry(change: Change): Entry {
  return { ...change, status: 'synced' };
}
