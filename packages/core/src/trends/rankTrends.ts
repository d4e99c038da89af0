import type { DateTime } from 'luxon';

import type { Trend } from '../api/trends.ts';
import type { Platform } from '../platforms.ts';

export function matchesNiche(trend: Trend): boolean {
  return trend.matchedTags.length > 0;
}

/** Momentum is at most 100, so every niche match has a higher key than every other trend. */
function getSortKey(trend: Trend): number {
  return matchesNiche(trend) ? trend.momentum + 101 : trend.momentum;
}

/** The unexpired trends on `platforms`: niche matches, then the rest, each by momentum. */
export function rankTrends(
  trends: readonly Trend[],
  platforms: readonly Platform[],
  now: DateTime,
): Trend[] {
  const timeMs = now.toMillis();

  // There are at most 202 keys, so sorting the groups instead of the trends takes linear time.
  const trendsByKey = new Map<number, Trend[]>();
  for (const trend of trends) {
    const isVisible = platforms.includes(trend.platform) && Date.parse(trend.expiresAt) > timeMs;
    if (!isVisible) continue;

    const key = getSortKey(trend);
    const group = trendsByKey.get(key);
    if (group) group.push(trend);
    else trendsByKey.set(key, [trend]);
  }
  return [...trendsByKey.keys()]
    .sort((left, right) => right - left)
    .flatMap((key) => trendsByKey.get(key) ?? []);
}
