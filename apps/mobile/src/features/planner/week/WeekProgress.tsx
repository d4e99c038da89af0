import type { PlannerPeriod } from '@creator-planner/core/planner/periods';
import { getIsoDate, getWeekOffset, getWeekStart } from '@creator-planner/core/time/calendar';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNow } from '../../../data/useNow.ts';
import { useProfile } from '../../../data/useProfile.ts';
import { Button } from '../../../ui/Button.tsx';
import { Card } from '../../../ui/Card.tsx';
import { Note } from '../../../ui/Note.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createStyles } from '../../../ui/theme.ts';
import { radii, sizes, spacing } from '../../../ui/tokens.ts';
import { useIsCompactLayout } from '../../../ui/useIsCompactLayout.ts';

interface WeekProgressProps {
  week: PlannerPeriod;
  selectedDate: string;
}

export function WeekProgress({
  week: { postCount, postedCount },
  selectedDate,
}: WeekProgressProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { weeklyTarget } = useProfile();
  const isCompact = useIsCompactLayout();
  const weekOffset = getWeekOffset(getIsoDate(useNow()), selectedDate);
  const excessCount = postCount - weeklyTarget;

  function openFillWeek(): void {
    navigation.navigate('FillWeek', { weekStart: getWeekStart(selectedDate) });
  }

  return (
    <Card variant="emphasis" style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.count}>
          <Text variant="heading" color="onEmphasis">{`${postCount}/${weeklyTarget}`}</Text>
          <Text variant="caption" color="onEmphasisSecondary">
            {weekOffset === 0 && !isCompact ? 'posts this week' : 'posts'}
          </Text>
        </View>
        {excessCount < 0 && weekOffset >= 0 && (
          <Button label="Fill my week" variant="accent" size="small" onPress={openFillWeek} />
        )}
        {excessCount >= 0 && (
          <Note
            icon={CircleCheck}
            color="accent"
            text={excessCount === 0 ? 'Target met' : `${excessCount} above target`}
          />
        )}
      </View>

      <View
        accessible
        role="progressbar"
        aria-label="Weekly target"
        aria-valuetext={`${postCount} of ${weeklyTarget} planned, ${postedCount} posted`}
        style={styles.bar}
      >
        {Array.from({ length: weeklyTarget }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              index < postCount && styles.scheduledSegment,
              index < postedCount && styles.postedSegment,
            ]}
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  count: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.onEmphasisMuted,
  },
  scheduledSegment: { backgroundColor: `${colors.accent}8C` },
  postedSegment: { backgroundColor: colors.accent },
}));
