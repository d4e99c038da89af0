import type { Trend } from '@creator-planner/core/api/trends';
import { rankTrends } from '@creator-planner/core/trends/rankTrends';
import { useMemo } from 'react';

import { useLocalValue } from '../useLocalValue.ts';
import { useNow } from '../useNow.ts';
import { useProfile } from '../useProfile.ts';
import { useStoreValue } from '../useRecords.ts';

import { CACHED_FEED, getFeedCriteria, LAST_FEED_REQUEST } from './trendFeed.ts';

interface TrendFeedState {
  /** The visible trends, in ranking order. */
  trends: Trend[];
  /** Null until the first response. */
  fetchedAt: string | null;
  /** False if the profile or the watchlist has changed since the last response. */
  isCurrent: boolean;
}

export function useTrendFeed(): TrendFeedState {
  const cachedTrends = useLocalValue(CACHED_FEED).trends;
  const lastRequest = useLocalValue(LAST_FEED_REQUEST);
  const criteria = useStoreValue(getFeedCriteria);
  const { platforms } = useProfile();
  const now = useNow();

  const trends = useMemo(
    () => rankTrends(cachedTrends, platforms, now),
    [cachedTrends, platforms, now],
  );

  return {
    trends,
    fetchedAt: lastRequest?.fetchedAt ?? null,
    isCurrent: lastRequest?.criteria === criteria,
  };
}
