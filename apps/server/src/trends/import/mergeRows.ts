import { isDeepStrictEqual } from 'node:util';

import { sql } from 'kysely';

import type { Database } from '../../database/connection.ts';
import type { TrendInput } from '../storeTrends.ts';

import { assertNoRowErrors, type ValidRow } from './validateRows.ts';

export interface FileTrend {
  /** The location of the trend's latest row. */
  location: string;
  trend: TrendInput;
}

function getObservationDate({ fields }: ValidRow): string {
  return fields.observedAt.slice(0, 'yyyy-MM-dd'.length);
}

/** Derives missing ids with the function that the table uses for a row inserted in SQL. */
async function groupRowsById(
  database: Database,
  rows: ValidRow[],
): Promise<Map<string, ValidRow[]>> {
  const { rows: groups } = await sql<{ id: string; rowIndexes: number[] }>`
    select
      coalesce(explicit_id, get_trend_id(platform, title)) as id,
      array_agg(row_number::integer - 1 order by row_number) as row_indexes
    from unnest(
      ${rows.map(({ fields }) => fields.id ?? null)}::text[],
      ${rows.map(({ fields }) => fields.platform)}::text[],
      ${rows.map(({ fields }) => fields.title)}::text[]
    ) with ordinality as file_rows (explicit_id, platform, title, row_number)
    group by id
    order by min(row_number)
  `.execute(database);

  return new Map(
    groups.map(({ id, rowIndexes }) => [id, rowIndexes.flatMap((index) => rows[index] ?? [])]),
  );
}

function listConflicts(trendRows: ValidRow[]): string[] {
  const rowsByDate = new Map<string, ValidRow>();
  const conflicts: string[] = [];

  for (const row of trendRows) {
    const date = getObservationDate(row);
    const firstRow = rowsByDate.get(date) ?? row;
    rowsByDate.set(date, firstRow);
    if (isDeepStrictEqual(row.fields, firstRow.fields)) continue;

    conflicts.push(
      `${row.location}: title ${JSON.stringify(row.fields.title)} is the trend of ` +
        `${firstRow.location} with other values for ${date}; remove one or give each its own id`,
    );
  }
  return conflicts;
}

function buildFileTrend(id: string, trendRows: ValidRow[]): FileTrend {
  const latestRow = trendRows.reduce((latest, row) =>
    row.fields.observedAt > latest.fields.observedAt ? row : latest,
  );
  const momentumByDate = new Map(
    trendRows.map((row) => [getObservationDate(row), row.fields.momentum]),
  );
  momentumByDate.delete(getObservationDate(latestRow));
  const observations = Array.from(momentumByDate, ([date, momentum]) => ({
    date,
    momentum,
    viewCount: null,
  }));

  return {
    location: latestRow.location,
    trend: { ...latestRow.fields, id, source: 'curated', metrics: {}, observations },
  };
}

/** Merges the rows of each trend: the latest gives its fields, and earlier days its history. */
export async function mergeRows(database: Database, rows: ValidRow[]): Promise<FileTrend[]> {
  const rowsById = await groupRowsById(database, rows);
  assertNoRowErrors([...rowsById.values()].flatMap(listConflicts));
  return Array.from(rowsById, ([id, trendRows]) => buildFileTrend(id, trendRows));
}
