import type { Database } from '../../database/connection.ts';
import { type StoreCounts, storeTrends, type TrendInput } from '../storeTrends.ts';

import type { CollectedTrend, CollectorContext, Source } from './collector.ts';
import { recordAttempt, type Target } from './refreshes.ts';

const TREND_LIFETIME = { days: 7 };
const MAX_TRENDS_PER_NICHE = 20;

export interface RefreshCounts extends StoreCounts {
  skippedCount: number;
}

/** Pages can overlap. */
function removeDuplicates(trends: CollectedTrend[]): CollectedTrend[] {
  const ids = trends.map(({ externalId }) => externalId);
  return trends.filter(({ externalId }, index) => ids.indexOf(externalId) === index);
}

/** Collects one target, and stores its trends together with the record of the refresh. */
export async function refreshTarget(
  database: Database,
  source: Source,
  target: Target,
  context: CollectorContext,
): Promise<RefreshCounts> {
  const { nicheKey } = target;
  const batch = await target.collectTrends(context);

  const trends = removeDuplicates(batch.trends)
    .slice(0, nicheKey ? MAX_TRENDS_PER_NICHE : undefined)
    .map(({ externalId, ...fields }): TrendInput => ({
      ...fields,
      id: [source, externalId, nicheKey].filter(Boolean).join(':'),
      platform: source,
      source,
      expiresAt: context.now.plus(TREND_LIFETIME).toISO(),
      nicheKey,
    }));

  return database.transaction().execute(async (transaction) => {
    const counts = await storeTrends(transaction, trends);
    await recordAttempt(transaction, source, target, {
      attemptedAt: context.now.toISO(),
      isSuccessful: true,
    });
    return { ...counts, skippedCount: batch.receivedCount - trends.length };
  });
}
