import type { Collection } from '@creator-planner/core/records/collections';
import { sql } from 'kysely';

import type { Database } from '../database/connection.ts';

import { COLLECTION_TABLES, groupByCollection, listIds, type RecordRow } from './recordQueries.ts';

// pg sends an array as a PostgreSQL array, so the value of a jsonb column is serialized first.
const JSON_COLUMNS = new Set(['slides', 'script', 'improvements', 'deviceTimestamps']);

/** `rows` must not be empty, and all rows must have the same keys. */
async function upsertRows(
  transaction: Database,
  table: string,
  keyColumns: string[],
  rows: Record<string, unknown>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const tuples = rows.map((row) => {
    const values = columns.map((name) =>
      JSON_COLUMNS.has(name) ? JSON.stringify(row[name]) : row[name],
    );
    return sql`(${sql.join(values)})`;
  });
  const assignments = columns.map((name) => sql`${sql.ref(name)} = excluded.${sql.ref(name)}`);

  await sql`
    insert into ${sql.table(table)} (${sql.join(columns.map((name) => sql.ref(name)))})
    values ${sql.join(tuples)}
    on conflict (${sql.join(keyColumns.map((name) => sql.ref(name)))})
    do update set ${sql.join(assignments)}
  `.execute(transaction);
}

async function storeRecords(
  transaction: Database,
  userId: string,
  collection: Collection,
  rows: RecordRow[],
): Promise<void> {
  const values = rows.map(({ record, collection: _collection, ...metadata }) => ({
    ...record,
    ...metadata,
    jsonLength: JSON.stringify(record).length,
  }));
  await upsertRows(transaction, COLLECTION_TABLES[collection], ['userId', 'id'], values);

  await transaction
    .deleteFrom('tombstones')
    .where('userId', '=', userId)
    .where('collection', '=', collection)
    .where('id', 'in', listIds(rows))
    .execute();
}

async function storeTombstones(
  transaction: Database,
  userId: string,
  collection: Collection,
  rows: RecordRow[],
): Promise<void> {
  const values = rows.map(({ record: _record, ...metadata }) => metadata);
  await upsertRows(transaction, 'tombstones', ['userId', 'collection', 'id'], values);

  await transaction
    .deleteFrom(COLLECTION_TABLES[collection])
    .where('userId', '=', userId)
    .where('id', 'in', listIds(rows))
    .execute();
}

/** Stores rows so that each key exists either in its collection's table or in `tombstones`. */
export async function storeRows(
  transaction: Database,
  userId: string,
  rows: RecordRow[],
): Promise<void> {
  for (const [collection, group] of groupByCollection(rows.filter((row) => row.record))) {
    await storeRecords(transaction, userId, collection, group);
  }
  for (const [collection, group] of groupByCollection(rows.filter((row) => !row.record))) {
    await storeTombstones(transaction, userId, collection, group);
  }
}
