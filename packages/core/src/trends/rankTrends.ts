import type { DateTime } from 'luxon';

import type { Trend } from '../api/trends.ts';
import type { Platform } from '../platforms.ts';

export function matchesNiche(trend: Trend): boolean {
  return trend.matchedTags.length > 0;
}

/** The unexpired trends on `platforms`: niche matches, then the rest, each by momentum. */
export function rankTrends(
  trends: readonly Trend[],
  platforms: readonly Platform[],
  now: DateTime,
): Trend[] {
  return trends
    .filter((trend) => platforms.includes(trend.platform))
    .filter((trend) => Date.parse(trend.expiresAt) > now.toMillis())
    .sort(
      (left, right) =>
        Number(matchesNiche(right)) - Number(matchesNiche(left)) || right.momentum - left.momentum,
    );
}
