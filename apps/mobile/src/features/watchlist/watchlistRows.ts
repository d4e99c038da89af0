import type { Trend } from '@creator-planner/core/api/trends';
import type { Watchlist } from '@creator-planner/core/trends/buildWatchlist';

import { getSegmentPosition, type SegmentPosition } from '../../ui/Card.tsx';

type RowContent =
  | { type: 'watchedTrend'; trend: Trend }
  | { type: 'keyword'; keyword: string; unseenCount: number }
  | { type: 'match'; trend: Trend; isUnseen: boolean }
  | { type: 'noMatch' };

export type WatchlistRow = RowContent & SegmentPosition & { itemId: string };

/** Flattens the Watchlist into list rows: one card of watched trends, then a card per keyword. */
export function buildWatchlistRows(
  { watchedTrends, keywords }: Watchlist,
  seenIds: ReadonlySet<string>,
): WatchlistRow[] {
  const trendRows = watchedTrends.map((entry, index): WatchlistRow => ({
    type: 'watchedTrend',
    ...entry,
    ...getSegmentPosition(index, watchedTrends.length),
  }));

  const keywordRows = keywords.flatMap(({ itemId, keyword, matches }) => {
    const unseenCount = matches.filter(({ id }) => !seenIds.has(id)).length;
    const rows: RowContent[] = [{ type: 'keyword', keyword, unseenCount }];
    for (const trend of matches)
      rows.push({ type: 'match', trend, isUnseen: !seenIds.has(trend.id) });
    if (matches.length === 0) rows.push({ type: 'noMatch' });

    return rows.map((row, index) => ({
      ...row,
      itemId,
      ...getSegmentPosition(index, rows.length),
    }));
  });

  return [...trendRows, ...keywordRows];
}

export function getRowKey(row: WatchlistRow): string {
  return `${row.itemId}/${'trend' in row ? row.trend.id : row.type}`;
}
