import {
  type Collection,
  getRecordKey,
  RECORD_SCHEMAS,
  type RecordAddress,
  type SyncedRecord,
} from '@creator-planner/core/records/collections';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/connection.ts';
import { isAnyOf } from '../database/preparedStatements.ts';
import type { SyncMetadata, Tables } from '../database/tables.ts';

export type StoredMetadata = Tables['syncMetadata'];

/** A row to store. A null `record` is a tombstone. */
export interface RecordRow extends SyncMetadata {
  record: SyncedRecord | null;
}

export interface RowCounts {
  recordCount: number;
  /** Records plus tombstones. */
  idCount: number;
}

export const COLLECTION_TABLES = {
  profile: 'profiles',
  drafts: 'drafts',
  ideas: 'ideas',
  slots: 'slots',
  library: 'libraryItems',
  watch: 'watchItems',
  voice: 'voiceSamples',
  audits: 'audits',
} as const satisfies Record<Collection, keyof Tables>;

export function groupByCollection<Item extends RecordAddress>(
  items: Item[],
): Map<Collection, Item[]> {
  return Map.groupBy(items, (item) => item.collection);
}

export function listIds(items: { id: string }[]): string[] {
  return items.map((item) => item.id);
}

/** A literal, so that the cached plan reads only this collection's part of `syncMetadata`. */
function isInCollection(collection: Collection): RawBuilder<boolean> {
  return sql`collection = ${sql.lit(collection)}`;
}

/** Returns the sync columns of the records and tombstones at `addresses`, by record key. */
export async function selectMetadata(
  database: Database,
  userId: string,
  addresses: RecordAddress[],
): Promise<Map<string, StoredMetadata>> {
  const metadataByKey = new Map<string, StoredMetadata>();
  for (const [collection, group] of groupByCollection(addresses)) {
    const rows = await database
      .selectFrom('syncMetadata')
      .selectAll()
      .where('userId', '=', userId)
      .where(isInCollection(collection))
      .where(isAnyOf('id', listIds(group)))
      .execute();
    for (const row of rows) metadataByKey.set(getRecordKey(row), row);
  }
  return metadataByKey;
}

/** Returns the live records at `addresses`, by record key. */
export async function selectRecords(
  database: Database,
  userId: string,
  addresses: RecordAddress[],
): Promise<Map<string, SyncedRecord>> {
  const recordsByKey = new Map<string, SyncedRecord>();
  for (const [collection, group] of groupByCollection(addresses)) {
    const columns = Object.keys(RECORD_SCHEMAS[collection].shape).map((name) => sql.ref(name));
    const { rows } = await sql<SyncedRecord>`
      select ${sql.join(columns)} from ${sql.table(COLLECTION_TABLES[collection])}
      where user_id = ${userId} and ${isAnyOf('id', listIds(group))}
    `.execute(database);
    for (const row of rows) recordsByKey.set(getRecordKey({ collection, id: row.id }), row);
  }
  return recordsByKey;
}

export function countRows(
  database: Database,
  userId: string,
  collection: Collection,
): Promise<RowCounts> {
  return database
    .selectFrom('syncMetadata')
    .select([
      sql<number>`count(*) filter (where not is_deleted)`.as('recordCount'),
      sql<number>`count(*)`.as('idCount'),
    ])
    .where('userId', '=', userId)
    .where(isInCollection(collection))
    .executeTakeFirstOrThrow();
}
