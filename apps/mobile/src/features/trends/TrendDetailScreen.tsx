import { type Trend, TREND_FORMAT_NAMES } from '@creator-planner/core/api/trends';
import { PLATFORM_NAMES } from '@creator-planner/core/platforms';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';

import { FeedOfflineBanner } from '../../components/trends/FeedOfflineBanner.tsx';
import { useTrendFeed } from '../../data/trends/useTrendFeed.ts';
import { useTrendWatch } from '../../data/trends/useTrendWatch.ts';
import { useSharing } from '../../data/useSharing.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Badge, BadgeRow, PlatformBadge } from '../../ui/Badge.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Text } from '../../ui/Text.tsx';

import { EvidenceCard } from './EvidenceCard.tsx';
import { FreshnessBadge } from './FreshnessBadge.tsx';
import { HookPatternCard } from './HookPatternCard.tsx';
import { RelatedTrends } from './RelatedTrends.tsx';
import { TrendSourceDetails } from './TrendSourceDetails.tsx';

const MAX_LARGE_TITLE_LENGTH = 48;

function buildShareText({ title, summary, hookPattern, exampleUrl }: Trend): string {
  return [title, summary, hookPattern, exampleUrl].filter(Boolean).join('\n\n');
}

/** Says why the trend is in this creator's feed, followed by its other tags. */
function TrendTags({ trend: { tags, matchedTags, platform } }: { trend: Trend }): ReactNode {
  const [matchedTag] = matchedTags;
  const reason = matchedTag ? `Matches ${matchedTag}` : `Trending on ${PLATFORM_NAMES[platform]}`;

  return (
    <BadgeRow>
      <Badge label={reason} icon={Target} tint="success" />
      {tags
        .filter((tag) => tag !== matchedTag)
        .map((tag, index) => (
          <Badge key={index} label={tag} tint={matchedTags.includes(tag) ? 'success' : 'neutral'} />
        ))}
    </BadgeRow>
  );
}

export function TrendDetailScreen({ navigation, route }: ScreenProps<'TrendDetail'>): ReactNode {
  const { trendId } = route.params;
  const trend = useTrendFeed().trends.find(({ id }) => id === trendId);
  const { isWatched, toggleWatch } = useTrendWatch(trendId);
  const { shareText } = useSharing();

  if (!trend) {
    return (
      <Screen>
        <ScreenHeader title="Trend" />
        <EmptyState
          icon={Hourglass}
          title="This trend has ended"
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const footer = (
    <ButtonRow>
      <Button
        label={isWatched ? 'Watching' : 'Watch'}
        icon={isWatched ? Check : Eye}
        variant="secondary"
        onPress={toggleWatch}
      />
      <Button
        label="Build post"
        icon={Sparkles}
        shouldGrow
        onPress={() => navigation.navigate('PostBuilder', { trendId })}
      />
    </ButtonRow>
  );

  return (
    <Screen footer={footer}>
      <ScreenHeader
        title="Trend"
        action={{
          icon: Share,
          label: 'Share trend',
          onPress: () => shareText(buildShareText(trend)),
        }}
      />
      <FeedOfflineBanner />

      <BadgeRow>
        <PlatformBadge platform={trend.platform} />
        <Badge label={TREND_FORMAT_NAMES[trend.format]} />
        <FreshnessBadge observedAt={trend.observedAt} />
      </BadgeRow>
      <Text
        role="heading"
        variant={trend.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
      >
        {trend.title}
      </Text>
      {trend.summary !== '' && (
        <Text variant="editor" color="textSecondary">
          {trend.summary}
        </Text>
      )}

      <EvidenceCard trend={trend} />
      {trend.hookPattern !== '' && <HookPatternCard trend={trend} />}
      <TrendTags trend={trend} />
      <TrendSourceDetails trend={trend} />
      <RelatedTrends trend={trend} />
    </Screen>
  );
}
