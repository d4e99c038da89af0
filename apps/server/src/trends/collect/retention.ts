import type { DateTime } from 'luxon';

import type { Database } from '../../database/connection.ts';

import type { Source } from './collector.ts';

const COLLECTED_SOURCES: Source[] = ['youtube', 'tiktok', 'instagram'];

// YouTube requires a refresh or deletion within 30 days. The margin covers a missed daily run.
export const RETENTION_PERIOD = { days: 28 };

/** Deletes expired trends and old collector data. Returns the number of deleted trends. */
export async function deleteExpiredData(database: Database, now: DateTime<true>): Promise<number> {
  const cutoff = now.minus(RETENTION_PERIOD);

  // A curated trend is kept for a while, so that extending its expiry also restores its history.
  const { numDeletedRows } = await database
    .deleteFrom('trends')
    .where('expiresAt', '<=', now.toISO())
    .where((expression) =>
      expression('source', 'in', COLLECTED_SOURCES).or('expiresAt', '<=', cutoff.toISO()),
    )
    .executeTakeFirstOrThrow();

  await database
    .deleteFrom('trendObservations')
    .using('trends')
    .whereRef('trends.id', '=', 'trendId')
    .where('source', 'in', COLLECTED_SOURCES)
    .where('date', '<=', cutoff.toISODate())
    .execute();
  await database
    .deleteFrom('collectorRefreshes')
    .where('attemptedAt', '<=', cutoff.toISO())
    .execute();

  return Number(numDeletedRows);
}
