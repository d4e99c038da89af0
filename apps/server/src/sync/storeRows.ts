import { type Collection, RECORD_SCHEMAS } from '@creator-planner/core/records/collections';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/connection.ts';
import { isAnyOf } from '../database/preparedStatements.ts';

import { getJsonLength } from './jsonLength.ts';
import { COLLECTION_TABLES, groupByCollection, listIds, type RecordRow } from './recordQueries.ts';

/** Values by column name. */
type TableRow = Record<string, unknown>;

function getColumnName(fieldName: string): string {
  return fieldName.replace(/[A-Z]/g, '_$&').toLowerCase();
}

function getSyncColumns(row: RecordRow): TableRow {
  return {
    user_id: row.userId,
    id: row.id,
    updated_at: row.updatedAt,
    version: row.version,
    write_version: row.writeVersion,
    device_id: row.deviceId,
    device_timestamps: row.deviceTimestamps,
  };
}

function createTableRows(collection: Collection, rows: RecordRow[]): TableRow[] {
  const fieldNames = Object.keys(RECORD_SCHEMAS[collection].shape);
  const columnNames = new Map(fieldNames.map((name) => [name, getColumnName(name)]));

  return rows.map((row) => {
    const fields: Record<string, unknown> = row.record ?? {};
    const tableRow = getSyncColumns(row);
    for (const [fieldName, columnName] of columnNames) tableRow[columnName] = fields[fieldName];
    tableRow.json_length = getJsonLength(fields);
    return tableRow;
  });
}

/** `rows` must not be empty, and must all have the same columns. They are sent as one parameter. */
function buildUpsert(table: string, rows: TableRow[]): RawBuilder<unknown> {
  const columnNames = Object.keys(rows[0] ?? {});
  const columns = sql.raw(columnNames.join());
  const excludedColumns = sql.raw(columnNames.map((name) => `excluded.${name}`).join());

  return sql`
    insert into ${sql.table(table)} (${columns})
    select ${columns}
    from jsonb_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})
    on conflict on constraint ${sql.id(`${table}_pkey`)}
    do update set (${columns}) = (${excludedColumns})
  `;
}

/** Stores rows so that each key exists either in its collection's table or in `tombstones`. */
export async function storeRows(
  transaction: Database,
  userId: string,
  rows: RecordRow[],
): Promise<void> {
  for (const [collection, group] of groupByCollection(rows.filter((row) => row.record))) {
    await sql`
      with deleted as (
        delete from tombstones
        where user_id = ${userId} and collection = ${collection} and ${isAnyOf('id', listIds(group))}
      )
      ${buildUpsert(COLLECTION_TABLES[collection], createTableRows(collection, group))}
    `.execute(transaction);
  }

  for (const [collection, group] of groupByCollection(rows.filter((row) => !row.record))) {
    const tombstones = group.map((row) => ({ ...getSyncColumns(row), collection }));
    await sql`
      with deleted as (
        delete from ${sql.table(COLLECTION_TABLES[collection])}
        where user_id = ${userId} and ${isAnyOf('id', listIds(group))}
      )
      ${buildUpsert('tombstones', tombstones)}
    `.execute(transaction);
  }
}
