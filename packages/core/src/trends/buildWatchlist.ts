import type { Trend } from '../api/trends.ts';
import { compareStrings } from '../records/recordFields.ts';
import type { WatchItem } from '../records/watchItem.ts';

import { matchesKeyword } from './matchesKeyword.ts';

export interface Watchlist {
  watchedTrends: { itemId: string; trend: Trend }[];
  keywords: { itemId: string; keyword: string; matches: Trend[] }[];
  /** The items whose trend is no longer visible. */
  endedItemIds: string[];
  /** The ids of the trends that match any keyword. */
  matchIds: string[];
}

/** Resolves watch items against the visible trends, newest item first. */
export function buildWatchlist(items: readonly WatchItem[], trends: readonly Trend[]): Watchlist {
  const watchedTrends: Watchlist['watchedTrends'] = [];
  const keywords: Watchlist['keywords'] = [];
  const endedItemIds: string[] = [];

  const sortedItems = [...items].sort((left, right) =>
    compareStrings(right.createdAt, left.createdAt),
  );
  for (const { id: itemId, keyword, trendId } of sortedItems) {
    if (keyword !== null) {
      keywords.push({
        itemId,
        keyword,
        matches: trends.filter((trend) => matchesKeyword(trend, keyword)),
      });
      continue;
    }

    const trend = trends.find(({ id }) => id === trendId);
    if (trend) watchedTrends.push({ itemId, trend });
    else endedItemIds.push(itemId);
  }

  const matchIds = new Set(keywords.flatMap(({ matches }) => matches.map(({ id }) => id)));
  return { watchedTrends, keywords, endedItemIds, matchIds: Array.from(matchIds) };
}
