import { sql } from 'kysely';
import type { DateTime } from 'luxon';

import type { Database } from '../../database/connection.ts';
import { countChanges, type StoreCounts, storeTrends, type TrendInput } from '../storeTrends.ts';

import { type FileTrend, mergeRows } from './mergeRows.ts';
import { readTrendFile } from './readTrendFile.ts';
import { validateRows } from './validateRows.ts';

const MAX_LISTED_EXPIRED_TRENDS = 20;

export interface ImportOptions {
  filePath: string;
  isDryRun: boolean;
}

interface ImportReport extends StoreCounts {
  isDryRun: boolean;
  expiredTrends: FileTrend[];
  ignoredNames: string[];
}

async function commitTrends(database: Database, trends: TrendInput[]): Promise<StoreCounts> {
  const counts = await database
    .transaction()
    .execute((transaction) => storeTrends(transaction, trends));
  // After a large import, the feed would be planned with stale statistics until autovacuum runs.
  await sql`analyze trends, trend_observations`.execute(database);
  return counts;
}

/** Imports every trend of a file, or throws a `CommandError` and imports none. */
export async function importTrends(
  database: Database,
  { filePath, isDryRun }: ImportOptions,
  now: DateTime,
): Promise<ImportReport> {
  const { rows, ignoredNames } = await readTrendFile(filePath);
  const fileTrends = await mergeRows(database, validateRows(rows));

  const trends = fileTrends.map(({ trend }) => trend);
  const counts = await (isDryRun ? countChanges(database, trends) : commitTrends(database, trends));

  const expiredTrends = fileTrends.filter(
    ({ trend }) => Date.parse(trend.expiresAt) <= now.toMillis(),
  );
  return { ...counts, isDryRun, expiredTrends, ignoredNames };
}

export function formatImportReport(report: ImportReport): string {
  const { addedCount, updatedCount, expiredTrends, ignoredNames } = report;
  const lines = [
    report.isDryRun
      ? `Dry run: ${addedCount} to add, ${updatedCount} to update. Nothing was written.`
      : `Imported: ${addedCount} added, ${updatedCount} updated.`,
  ];

  if (ignoredNames.length > 0) {
    lines.push(`Ignored, because a trend has no such field: ${ignoredNames.join(', ')}`);
  }

  if (expiredTrends.length > 0) {
    lines.push(`Already expired, so not shown to creators: ${expiredTrends.length}`);
    for (const { location, trend } of expiredTrends.slice(0, MAX_LISTED_EXPIRED_TRENDS)) {
      lines.push(`  ${location}: ${JSON.stringify(trend.title)} expired at ${trend.expiresAt}`);
    }
    const unlistedCount = expiredTrends.length - MAX_LISTED_EXPIRED_TRENDS;
    if (unlistedCount > 0) lines.push(`  and ${unlistedCount} more`);
  }
  return lines.join('\n');
}
