import {
  type Collection,
  getRecordKey,
  RECORD_SCHEMAS,
  type RecordAddress,
  type SyncedRecord,
} from '@creator-planner/core/records/collections';
import { sql } from 'kysely';

import type { Database } from '../database/connection.ts';
import type { SyncMetadata, Tables } from '../database/tables.ts';

export type StoredMetadata = Tables['syncMetadata'];

/** A row to store. A null `record` is a tombstone. */
export interface RecordRow extends SyncMetadata {
  record: SyncedRecord | null;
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
      .where('collection', '=', collection)
      .where('id', '=', sql<string>`any(${listIds(group)})`)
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
      where user_id = ${userId} and id = any(${listIds(group)})
    `.execute(database);
    for (const row of rows) recordsByKey.set(getRecordKey({ collection, id: row.id }), row);
  }
  return recordsByKey;
}

export async function countRecords(
  database: Database,
  userId: string,
  collection: Collection,
): Promise<number> {
  const { recordCount } = await database
    .selectFrom(COLLECTION_TABLES[collection])
    .select(sql<number>`count(*)`.as('recordCount'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return recordCount;
}
