import { AUDIT_AREA_NAMES } from '@creator-planner/core/audit/scoreText';
import { AUDIT_AREAS, MAX_SUB_SCORE, type SubScores } from '@creator-planner/core/records/audit';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Card } from '../../ui/Card.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { radii, spacing } from '../../ui/tokens.ts';

import { useFillAnimation } from './useFillAnimation.ts';

const BAR_HEIGHT = 8;
const NAME_WIDTH = 100;
const VALUE_WIDTH = 44;
/** Above this font scale a name takes its own line, because no room would remain for its bar. */
const MAX_INLINE_FONT_SCALE = 1.3;

function Bar({ score }: { score: number }): ReactNode {
  const styles = useStyles();
  const fraction = useFillAnimation(score / MAX_SUB_SCORE);
  const widthStyle = useAnimatedStyle(() => ({ width: `${fraction.get() * 100}%` }));
  const isWeak = score < MAX_SUB_SCORE / 2;

  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, isWeak && styles.weakFill, widthStyle]} />
    </View>
  );
}

function SubScoreRow({ name, score }: { name: string; score: number | undefined }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const nameWidth = fontScale > MAX_INLINE_FONT_SCALE ? '100%' : NAME_WIDTH * fontScale;
  const hasScore = score !== undefined;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={name}
      aria-busy={!hasScore}
      aria-valuemin={0}
      aria-valuemax={MAX_SUB_SCORE}
      aria-valuenow={score}
      aria-valuetext={hasScore ? `${score} out of ${MAX_SUB_SCORE}` : 'Not scored yet'}
      style={styles.row}
    >
      <Text variant="chip" style={{ width: nameWidth }}>
        {name}
      </Text>
      <View style={styles.bar}>
        {hasScore ? <Bar score={score} /> : <Skeleton height={BAR_HEIGHT} />}
      </View>
      <Text variant="bodyStrong" style={[styles.value, { minWidth: VALUE_WIDTH * fontScale }]}>
        {score ?? '–'}
        <Text variant="caption" color="textSecondary">{`/${MAX_SUB_SCORE}`}</Text>
      </Text>
    </View>
  );
}

/** `subScores` is null while the audit runs. */
export function SubScoreBars({ subScores }: { subScores: SubScores | null }): ReactNode {
  return (
    <Card style={useStyles().card}>
      {AUDIT_AREAS.map((area) => (
        <SubScoreRow key={area} name={AUDIT_AREA_NAMES[area]} score={subScores?.[area]} />
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  bar: { flex: 1, minWidth: 40 },
  track: { borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.primary },
  weakFill: { backgroundColor: colors.danger },
  value: { textAlign: 'right' },
}));
