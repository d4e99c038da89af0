import { buildWatchlist, type Watchlist } from '@creator-planner/core/trends/buildWatchlist';
import { useMemo } from 'react';

import type { LocalValue } from '../account/LocalStore.ts';
import { useRecords } from '../useRecords.ts';

import { useTrendFeed } from './useTrendFeed.ts';

/** The ids of the keyword matches that the Watchlist screen last displayed. */
export const SEEN_MATCH_IDS: LocalValue<string[]> = { key: 'seenMatchIds', defaultValue: [] };

export function useWatchlist(): Watchlist {
  const items = useRecords('watch');
  const { trends } = useTrendFeed();
  return useMemo(() => buildWatchlist(items, trends), [items, trends]);
}
