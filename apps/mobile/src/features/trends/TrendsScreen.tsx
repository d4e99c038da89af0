import type { Trend } from '@creator-planner/core/api/trends';
import { capitalizeText } from '@creator-planner/core/text/capitalizeText';
import { formatAge } from '@creator-planner/core/time/dateText';
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { type ReactNode, useState } from 'react';

import { FeedOfflineBanner } from '../../components/trends/FeedOfflineBanner.tsx';
import { useTrendFeed } from '../../data/trends/useTrendFeed.ts';
import { SEEN_MATCH_IDS, useWatchlist } from '../../data/trends/useWatchlist.ts';
import { useLocalValue } from '../../data/useLocalValue.ts';
import { useNow } from '../../data/useNow.ts';
import { useProfile } from '../../data/useProfile.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ListControls } from '../../ui/List.tsx';
import { TabScreen } from '../../ui/TabScreen.tsx';

import { EmptyFeed } from './EmptyFeed.tsx';
import { type TrendFilter, TrendFilterChips } from './TrendFilterChips.tsx';
import { TrendList } from './TrendList.tsx';

const NO_FILTER: TrendFilter = { platform: null, format: null };

function matchesFilter(trend: Trend, { platform, format }: TrendFilter): boolean {
  return (!platform || trend.platform === platform) && (!format || trend.format === format);
}

function WatchlistButton(): ReactNode {
  const navigation = useNavigation();
  const seenIds = useLocalValue(SEEN_MATCH_IDS);
  const unseenCount = useWatchlist().matchIds.filter((id) => !seenIds.includes(id)).length;

  return (
    <Button
      label={unseenCount > 0 ? `Watchlist · ${unseenCount}` : 'Watchlist'}
      aria-label={unseenCount > 0 ? `Watchlist, ${unseenCount} new` : 'Watchlist'}
      icon={Eye}
      size="small"
      variant={unseenCount > 0 ? 'accent' : 'secondary'}
      onPress={() => navigation.navigate('Watchlist')}
    />
  );
}

export function TrendsScreen(): ReactNode {
  const { niche, platforms } = useProfile();
  const { trends, fetchedAt, isCurrent } = useTrendFeed();
  const now = useNow();
  const [filter, setFilter] = useState(NO_FILTER);

  if (filter.platform && !platforms.includes(filter.platform)) setFilter(NO_FILTER);

  const updateText = fetchedAt ? ` · updated ${formatAge(fetchedAt, now)}` : '';
  const noResultsState = (
    <EmptyState
      icon={ListFilter}
      title="No trends match these filters"
      action={{ label: 'Show all trends', onPress: () => setFilter(NO_FILTER) }}
    />
  );

  return (
    <TabScreen
      title="Trends"
      subtitle={capitalizeText(niche) + updateText}
      accessory={<WatchlistButton />}
      isScrollable={false}
    >
      <ListControls>
        <FeedOfflineBanner />
        {trends.length > 0 && (
          <TrendFilterChips trends={trends} filter={filter} onChange={setFilter} />
        )}
      </ListControls>

      <TrendList
        // A new filter starts at the top of its list.
        key={JSON.stringify(filter)}
        trends={trends.filter((trend) => matchesFilter(trend, filter))}
        emptyState={trends.length > 0 ? noResultsState : <EmptyFeed isLoaded={isCurrent} />}
      />
    </TabScreen>
  );
}
