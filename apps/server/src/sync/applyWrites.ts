import type { Write, WriteResult } from '@creator-planner/core/api/sync';
import { type Collection, getRecordKey } from '@creator-planner/core/records/collections';

import type { Database } from '../database/connection.ts';

import { CollectionQuota } from './CollectionQuota.ts';
import { createRefusal } from './parseWrites.ts';
import { type RecordRow, selectMetadata, selectRecords } from './recordQueries.ts';
import {
  acceptWrite,
  isFastForward,
  type Resolution,
  resolveConflict,
  type Writer,
} from './resolveWrite.ts';
import { storeRows } from './storeRows.ts';

/** The slot writes whose draft the account has never had. A deleted draft cascades instead. */
async function findOrphanSlots(
  transaction: Database,
  userId: string,
  writes: Write[],
): Promise<Write[]> {
  const slots = writes.filter(({ collection, record }) => collection === 'slots' && record);
  const draftAddresses = slots.map(({ id }) => ({ collection: 'drafts' as const, id }));
  const drafts = await selectMetadata(transaction, userId, draftAddresses);
  return slots.filter(({ id }) => !drafts.has(getRecordKey({ collection: 'drafts', id })));
}

/** Applies the validated writes to one collection, and returns the result of each. */
export async function applyWrites(
  transaction: Database,
  writer: Writer,
  collection: Collection,
  writes: Write[],
): Promise<Map<Write, WriteResult>> {
  const metadata = await selectMetadata(transaction, writer.userId, writes);
  const orphanSlots = await findOrphanSlots(transaction, writer.userId, writes);

  const conflicts = writes.filter((write) => {
    const stored = metadata.get(getRecordKey(write));
    return stored && !isFastForward(write, stored, writer);
  });
  const storedRecords = await selectRecords(transaction, writer.userId, conflicts);

  function resolveWrite(write: Write): Resolution {
    const key = getRecordKey(write);
    const stored = metadata.get(key);
    if (!stored || !conflicts.includes(write)) return acceptWrite(write, stored, writer);

    const { isDeleted: _isDeleted, jsonLength: _jsonLength, ...columns } = stored;
    return resolveConflict(write, { ...columns, record: storedRecords.get(key) ?? null }, writer);
  }

  const quota = new CollectionQuota(transaction, writer.userId, collection);
  const results = new Map<Write, WriteResult>();
  const rows: RecordRow[] = [];
  for (const write of writes) {
    const resolution = resolveWrite(write);
    const refusal = orphanSlots.includes(write)
      ? createRefusal('missing_draft', 'draftId does not identify a draft')
      : await quota.reserveRows(resolution.rows, metadata.get(getRecordKey(write)));

    results.set(write, refusal ?? resolution.result);
    if (!refusal) rows.push(...resolution.rows);
  }

  await storeRows(transaction, writer.userId, rows);
  return results;
}
