import { formatCount } from '@creator-planner/core/text/numberText';
import Eye from 'lucide-react-native/icons/eye';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useEffect, useState } from 'react';

import { FeedOfflineBanner } from '../../components/trends/FeedOfflineBanner.tsx';
import { useAccount } from '../../data/account/AccountContext.ts';
import { useFeedRefresh } from '../../data/trends/useFeedRefresh.ts';
import { useTrendFeed } from '../../data/trends/useTrendFeed.ts';
import { SEEN_MATCH_IDS, useWatchlist } from '../../data/trends/useWatchlist.ts';
import { removeWatchItems } from '../../data/trends/watchActions.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Banner } from '../../ui/Banner.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { List, ListControls } from '../../ui/List.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';

import { KeywordField } from './KeywordField.tsx';
import { buildWatchlistRows, getRowKey } from './watchlistRows.ts';
import { WatchlistRowView } from './WatchlistRowView.tsx';

function EndedTrendsBanner({ itemIds }: { itemIds: string[] }): ReactNode {
  const account = useAccount();
  // An outdated feed may lack a trend that was just watched on another device.
  const { isCurrent } = useTrendFeed();
  if (itemIds.length === 0 || !isCurrent) return null;

  return (
    <Banner
      icon={Hourglass}
      tint="neutral"
      message={`${formatCount(itemIds.length, 'watched trend')} left your feed`}
      action={{ label: 'Clear', onPress: () => removeWatchItems(account, itemIds) }}
    />
  );
}

export function WatchlistScreen({ navigation }: ScreenProps<'Watchlist'>): ReactNode {
  const { localStore } = useAccount();
  const watchlist = useWatchlist();
  const refreshProps = useFeedRefresh();

  // Matches count as seen at once, but keep their marks for as long as this screen is open.
  const [previouslySeenIds] = useState(() => new Set(localStore.getValue(SEEN_MATCH_IDS)));
  useEffect(() => localStore.setValue(SEEN_MATCH_IDS, watchlist.matchIds), [localStore, watchlist]);

  return (
    <Screen isScrollable={false}>
      <ScreenHeader title="Watchlist" />
      <ListControls>
        <FeedOfflineBanner />
        <KeywordField />
      </ListControls>

      <List
        data={buildWatchlistRows(watchlist, previouslySeenIds)}
        keyExtractor={getRowKey}
        getItemType={(row) => row.type}
        renderItem={({ item }) => <WatchlistRowView row={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={Eye}
            title="Nothing on your Watchlist yet"
            message="Watch a trend, or add a phrase like “day in my life” to catch new ones."
            action={{ label: 'Browse trends', onPress: navigation.goBack }}
          />
        }
        ListFooterComponent={<EndedTrendsBanner itemIds={watchlist.endedItemIds} />}
        {...refreshProps}
      />
    </Screen>
  );
}
