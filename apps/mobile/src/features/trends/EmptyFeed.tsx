import { useNavigation } from '@react-navigation/native';
import Radar from 'lucide-react-native/icons/radar';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useFeedRefresh } from '../../data/trends/useFeedRefresh.ts';
import { useIsOnline } from '../../data/useIsOnline.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { FeedSkeleton } from '../../ui/FeedSkeleton.tsx';

/** A feed without trends: it is empty, still loading, or could not load. */
export function EmptyFeed({ isLoaded }: { isLoaded: boolean }): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { onRefresh } = useFeedRefresh();

  const ownIdeaAction = {
    label: 'Start from your own idea',
    onPress: () => navigation.navigate('PostBuilder'),
  };

  if (isLoaded) {
    return (
      <EmptyState
        icon={Radar}
        title="No trends for your niche yet — widen your platforms."
        action={{ label: 'Edit platforms', onPress: () => navigation.navigate('EditProfile') }}
        secondaryAction={ownIdeaAction}
      />
    );
  }
  if (isOnline) return <FeedSkeleton />;

  return (
    <EmptyState
      icon={WifiOff}
      title="Couldn’t load trends"
      message="They’ll show up when you’re back online."
      action={{ label: 'Retry', onPress: onRefresh }}
      secondaryAction={ownIdeaAction}
    />
  );
}
