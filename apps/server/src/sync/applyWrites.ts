import type { Refusal, Write, WriteResult } from '@creator-planner/core/api/sync';
import {
  type Collection,
  getRecordKey,
  MAX_RECORD_COUNTS,
} from '@creator-planner/core/records/collections';

import type { Database } from '../database/connection.ts';

import { createRefusal } from './parseWrites.ts';
import { countRecords, type RecordRow, selectMetadata, selectRecords } from './recordQueries.ts';
import {
  acceptWrite,
  isFastForward,
  type Resolution,
  resolveConflict,
  type Writer,
} from './resolveWrite.ts';
import { storeRows } from './storeRows.ts';

/** Checks the writes that would add a record against the account's limit and their references. */
async function findRefusals(
  transaction: Database,
  userId: string,
  collection: Collection,
  inserts: Write[],
): Promise<Map<Write, Refusal>> {
  const refusals = new Map<Write, Refusal>();
  if (inserts.length === 0) return refusals;

  const maxCount = MAX_RECORD_COUNTS[collection];
  const freeCount = Math.max(0, maxCount - (await countRecords(transaction, userId, collection)));
  for (const write of inserts.slice(freeCount)) {
    const message = `collection ${collection} is limited to ${maxCount} records`;
    refusals.set(write, createRefusal('record_limit', message));
  }

  if (collection === 'slots') {
    const draftAddresses = inserts.map(({ id }) => ({ collection: 'drafts' as const, id }));
    const drafts = await selectMetadata(transaction, userId, draftAddresses);
    for (const write of inserts) {
      if (drafts.has(getRecordKey({ collection: 'drafts', id: write.id }))) continue;
      refusals.set(write, createRefusal('missing_draft', 'draftId does not identify a draft'));
    }
  }
  return refusals;
}

/** Applies the validated writes to one collection, and returns the result of each. */
export async function applyWrites(
  transaction: Database,
  writer: Writer,
  collection: Collection,
  writes: Write[],
): Promise<Map<Write, WriteResult>> {
  const metadata = await selectMetadata(transaction, writer.userId, writes);

  const inserts = writes.filter((write) => {
    const stored = metadata.get(getRecordKey(write));
    return write.record !== null && (!stored || stored.isDeleted);
  });
  const refusals = await findRefusals(transaction, writer.userId, collection, inserts);

  const conflicts = writes.filter((write) => {
    const stored = metadata.get(getRecordKey(write));
    return stored && !isFastForward(write, stored, writer);
  });
  const storedRecords = await selectRecords(transaction, writer.userId, conflicts);

  function resolveWrite(write: Write): Resolution {
    const refusal = refusals.get(write);
    if (refusal) return { result: refusal, rows: [] };

    const key = getRecordKey(write);
    const stored = metadata.get(key);
    if (!stored || !conflicts.includes(write)) return acceptWrite(write, stored, writer);

    const { isDeleted: _isDeleted, ...columns } = stored;
    return resolveConflict(write, { ...columns, record: storedRecords.get(key) ?? null }, writer);
  }

  const results = new Map<Write, WriteResult>();
  const rows: RecordRow[] = [];
  for (const write of writes) {
    const resolution = resolveWrite(write);
    results.set(write, resolution.result);
    rows.push(...resolution.rows);
  }

  await storeRows(transaction, writer.userId, rows);
  return results;
}
