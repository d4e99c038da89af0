import { getScoreBand, SCORE_BAND_NAMES } from '@creator-planner/core/audit/creatorScore';
import { describeNextBand, describeScoreChange } from '@creator-planner/core/audit/scoreText';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, BadgeRow } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout.ts';

import { ScoreRing } from './ScoreRing.tsx';

interface ScoreFrameProps {
  ring: ReactNode;
  title: string;
  description: string;
  badge?: ReactNode;
}

function ScoreFrame({ ring, title, description, badge }: ScoreFrameProps): ReactNode {
  const isCompact = useIsCompactLayout();

  return (
    <Card accessible role="summary" variant="emphasis" style={styles.card}>
      {ring}
      <View style={styles.texts}>
        <Text variant="caption" color="onEmphasisSecondary">
          Creator Score
        </Text>
        <Text variant={isCompact ? 'heading' : 'title'} color="onEmphasis">
          {title}
        </Text>
        {description !== '' && (
          <Text variant="caption" color="onEmphasisSecondary">
            {description}
          </Text>
        )}
        {badge && <BadgeRow>{badge}</BadgeRow>}
      </View>
    </Card>
  );
}

interface ScoreCardProps {
  score: number;
  previousScore: number | undefined;
  isEdited: boolean;
}

export function ScoreCard({ score, previousScore, isEdited }: ScoreCardProps): ReactNode {
  // The badge takes the position of the last sentence, so Apply does not move the cards below.
  const sentences = [
    previousScore !== undefined && describeScoreChange(score, previousScore),
    !isEdited && describeNextBand(score),
  ];

  return (
    <ScoreFrame
      ring={
        <ScoreRing score={score}>
          <Text variant="title" color="onEmphasis" maxFontSizeMultiplier={1.15}>
            {score}
          </Text>
        </ScoreRing>
      }
      title={SCORE_BAND_NAMES[getScoreBand(score)]}
      description={sentences.filter(Boolean).join('\n')}
      badge={isEdited && <Badge label="Edited since audit" tint="warning" icon={Pencil} />}
    />
  );
}

export function PendingScoreCard(): ReactNode {
  return (
    <ScoreFrame
      ring={
        <ScoreRing score={0}>
          <Icon source={Sparkles} size={30} color="accent" />
        </ScoreRing>
      }
      title="Reading…"
      description="Your score comes last, once every line is read."
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  texts: { flexGrow: 1, flexBasis: 120, gap: 2 },
});
