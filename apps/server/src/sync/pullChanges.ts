import { type Cursor, decodeCursor, encodeCursor } from '@creator-planner/core/api/cursor';
import type { Change, PullResponse } from '@creator-planner/core/api/sync';
import { getRecordKey } from '@creator-planner/core/records/collections';
import { sql } from 'kysely';

import type { AccountState } from '../auth/accountState.ts';
import type { ServerContext } from '../context.ts';
import type { Database } from '../database/connection.ts';
import { getUsage } from '../generation/usage.ts';

import { assertCursorIsValid, getEpoch } from './epoch.ts';
import { selectRecords } from './recordQueries.ts';

const MAX_PAGE_CHANGE_COUNT = 250;
/** A page ends with the record that takes its JSON past this length, in UTF-16 code units. */
const MAX_PAGE_LENGTH = 1_000_000;

type Page = Omit<PullResponse, 'usage'>;
type ChangeHeader = Omit<Change, 'record'> & { deviceId: string | null; jsonLength: number };

/** Returns one header more than fits a page, if there is one. */
function selectHeaders(snapshot: Database, userId: string, after: Cursor): Promise<ChangeHeader[]> {
  const recordKey = sql<string>`collection || '/' || id`;
  const isAfterCursor =
    after.recordKey === null
      ? sql<boolean>`version > ${after.version}`
      : sql<boolean>`(version, ${recordKey}) > (${after.version}, ${after.recordKey})`;
  // With a parameter as the limit, PostgreSQL would plan the query again for every pull.
  const limit = sql.lit(MAX_PAGE_CHANGE_COUNT + 1);

  return snapshot
    .selectFrom('syncMetadata')
    .select(['collection', 'id', 'updatedAt', 'version', 'deviceId', 'jsonLength'])
    .where('userId', '=', userId)
    .where(isAfterCursor)
    .orderBy('version')
    .orderBy(recordKey)
    .limit(limit)
    .execute();
}

function slicePage(headers: ChangeHeader[]): ChangeHeader[] {
  const pageHeaders: ChangeHeader[] = [];
  let pageLength = 0;
  for (const header of headers.slice(0, MAX_PAGE_CHANGE_COUNT)) {
    pageHeaders.push(header);
    pageLength += header.jsonLength;
    if (pageLength > MAX_PAGE_LENGTH) break;
  }
  return pageHeaders;
}

async function readPage(
  snapshot: Database,
  { userId, version }: AccountState,
  after: Cursor,
): Promise<Page> {
  const headers = await selectHeaders(snapshot, userId, after);
  const pageHeaders = slicePage(headers);
  const hasMore = pageHeaders.length < headers.length;

  const records = await selectRecords(snapshot, userId, pageHeaders);
  const changes = pageHeaders.map(({ deviceId, jsonLength: _jsonLength, ...header }) => ({
    ...header,
    authorId: deviceId ?? undefined,
    record: records.get(getRecordKey(header)) ?? null,
  }));

  // The snapshot is later than `version`, so it can hold changes beyond it.
  const lastChange = changes.at(-1);
  const position =
    hasMore && lastChange
      ? { version: lastChange.version, recordKey: getRecordKey(lastChange) }
      : { version: Math.max(version, lastChange?.version ?? 0), recordKey: null };
  return { changes, cursor: encodeCursor({ epoch: after.epoch, ...position }), hasMore };
}

export async function pullChanges(
  { database, getNow }: ServerContext,
  account: AccountState,
  cursor: string | undefined,
): Promise<PullResponse> {
  const epoch = account.epoch ?? (await getEpoch(database));
  const usage = getUsage(account, getNow());

  const after =
    cursor === undefined ? { epoch, version: 0, recordKey: null } : decodeCursor(cursor);
  assertCursorIsValid(after, epoch, account.version);

  if (after.version === account.version && after.recordKey === null) {
    return { changes: [], cursor: encodeCursor(after), hasMore: false, usage };
  }

  const page = await database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((snapshot) => readPage(snapshot, account, after));
  return { ...page, usage };
}
