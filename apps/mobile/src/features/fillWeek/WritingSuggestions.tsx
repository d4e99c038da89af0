import { TREND_FORMAT_NAMES } from '@creator-planner/core/api/trends';
import { PLATFORM_NAMES } from '@creator-planner/core/platforms';
import type { Idea } from '@creator-planner/core/records/idea';
import { compareStrings } from '@creator-planner/core/records/recordFields';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';

import { useTrendFeed } from '../../data/trends/useTrendFeed.ts';
import { useRecords } from '../../data/useRecords.ts';
import { Icon } from '../../ui/Icon.tsx';
import { ListRow, RowGroup } from '../../ui/ListRow.tsx';
import { PlatformRow } from '../../ui/PlatformRow.tsx';
import { Section } from '../../ui/SectionHeader.tsx';
import { Touchable } from '../../ui/Touchable.tsx';

const MAX_SUGGESTION_COUNT = 3;

/** Structured ideas precede raw ones, because they are closer to a draft. Then newest first. */
function compareIdeas(left: Idea, right: Idea): number {
  return (
    Number(right.stage === 'structured') - Number(left.stage === 'structured') ||
    compareStrings(right.createdAt, left.createdAt)
  );
}

function PendingIdeas(): ReactNode {
  const navigation = useNavigation();
  const ideas = useRecords('ideas')
    .filter((idea) => idea.stage !== 'ready')
    .sort(compareIdeas)
    .slice(0, MAX_SUGGESTION_COUNT);
  if (ideas.length === 0) return null;

  return (
    <Section title="Waiting in your Pipeline">
      <RowGroup>
        {ideas.map((idea) => (
          <ListRow
            key={idea.id}
            icon={Lightbulb}
            label={idea.title ?? idea.rawText}
            description={idea.stage === 'structured' ? 'Structured · ready to draft' : 'Raw idea'}
            onPress={() => navigation.navigate('Pipeline', { stage: idea.stage })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function TopTrends(): ReactNode {
  const navigation = useNavigation();
  const trends = useTrendFeed().trends.slice(0, MAX_SUGGESTION_COUNT);
  if (trends.length === 0) return null;

  return (
    <Section title="Top trends for you">
      <RowGroup>
        {trends.map((trend) => (
          <Touchable
            key={trend.id}
            accessibilityHint="Opens Post Builder"
            onPress={() => navigation.navigate('PostBuilder', { trendId: trend.id })}
          >
            <PlatformRow
              platform={trend.platform}
              title={trend.title}
              subtitle={`${PLATFORM_NAMES[trend.platform]} · ${TREND_FORMAT_NAMES[trend.format]}`}
            >
              <Icon source={ChevronRight} size={18} color="textSecondary" />
            </PlatformRow>
          </Touchable>
        ))}
      </RowGroup>
    </Section>
  );
}

/** Starting points for the posts that the week has no drafts for. */
export function WritingSuggestions(): ReactNode {
  return (
    <>
      <TopTrends />
      <PendingIdeas />
    </>
  );
}
