import { type Cursor, decodeCursor, encodeCursor } from '@creator-planner/core/api/cursor';
import type { Change, PullResponse } from '@creator-planner/core/api/sync';
import { getRecordKey } from '@creator-planner/core/records/collections';
import { sql } from 'kysely';

import type { ServerContext } from '../context.ts';
import type { Database } from '../database/connection.ts';
import { getUsage } from '../generation/usage.ts';

import { assertCursorIsValid, getEpoch } from './epoch.ts';
import { selectRecords } from './recordQueries.ts';
import { getUserVersion } from './userVersion.ts';

const PAGE_SIZE = 250;

type Page = Omit<PullResponse, 'usage'>;

async function selectChanges(snapshot: Database, userId: string, after: Cursor): Promise<Change[]> {
  const recordKey = sql<string>`collection || '/' || id`;
  const isAfterCursor =
    after.recordKey === null
      ? sql<boolean>`version > ${after.version}`
      : sql<boolean>`(version, ${recordKey}) > (${after.version}, ${after.recordKey})`;

  const rows = await snapshot
    .selectFrom('syncMetadata')
    .select(['collection', 'id', 'updatedAt', 'version'])
    .where('userId', '=', userId)
    .where(isAfterCursor)
    .orderBy('version')
    .orderBy(recordKey)
    .limit(PAGE_SIZE)
    .execute();

  const records = await selectRecords(snapshot, userId, rows);
  return rows.map((row) => ({ ...row, record: records.get(getRecordKey(row)) ?? null }));
}

async function readPage(snapshot: Database, userId: string, after: Cursor): Promise<Page> {
  const changes = await selectChanges(snapshot, userId, after);

  const lastChange = changes[PAGE_SIZE - 1];
  const position = lastChange
    ? { version: lastChange.version, recordKey: getRecordKey(lastChange) }
    : { version: await getUserVersion(snapshot, userId), recordKey: null };

  return {
    changes,
    cursor: encodeCursor({ epoch: after.epoch, ...position }),
    hasMore: lastChange !== undefined,
  };
}

export async function pullChanges(
  { database, getNow }: ServerContext,
  userId: string,
  cursor: string | undefined,
): Promise<PullResponse> {
  const epoch = await getEpoch(database);
  const userVersion = await getUserVersion(database, userId);
  const usage = await getUsage(database, userId, getNow());

  const after =
    cursor === undefined ? { epoch, version: 0, recordKey: null } : decodeCursor(cursor);
  assertCursorIsValid(after, epoch, userVersion);

  if (after.version === userVersion && after.recordKey === null) {
    return { changes: [], cursor: encodeCursor(after), hasMore: false, usage };
  }

  const page = await database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((snapshot) => readPage(snapshot, userId, after));
  return { ...page, usage };
}
