import { formatAge } from '@creator-planner/core/time/dateText';
import type { ReactNode } from 'react';

import { LAST_FEED_REQUEST } from '../../data/trends/trendFeed.ts';
import { useLocalValue } from '../../data/useLocalValue.ts';
import { useNow } from '../../data/useNow.ts';
import { OfflineBanner } from '../OfflineBanner.tsx';

export function FeedOfflineBanner(): ReactNode {
  const lastRequest = useLocalValue(LAST_FEED_REQUEST);
  const now = useNow();

  return (
    lastRequest && (
      <OfflineBanner message={`Showing trends from ${formatAge(lastRequest.fetchedAt, now)}`} />
    )
  );
}
