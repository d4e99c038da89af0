import { addDays, getIsoDate, getWeekOffset } from '@creator-planner/core/time/calendar';
import { formatRelativeWeek } from '@creator-planner/core/time/dateText';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { PeriodSwitcher } from '../../../components/schedule/PeriodSwitcher.tsx';
import { useNow } from '../../../data/useNow.ts';
import { Badge } from '../../../ui/Badge.tsx';
import { Text } from '../../../ui/Text.tsx';
import { sizes, spacing } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';

interface WeekSwitcherProps {
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

export function WeekSwitcher({ selectedDate, onSelectDate }: WeekSwitcherProps): ReactNode {
  const today = getIsoDate(useNow());

  function selectWeek(date: string): void {
    onSelectDate(date);
    AccessibilityInfo.announceForAccessibility(formatRelativeWeek(date, today));
  }

  return (
    <PeriodSwitcher unit="week" onStep={(offset) => selectWeek(addDays(selectedDate, 7 * offset))}>
      <View style={styles.labels}>
        <Text role="heading" variant="control" color="textSecondary">
          {formatRelativeWeek(selectedDate, today)}
        </Text>
        {getWeekOffset(today, selectedDate) !== 0 && (
          <Touchable onPress={() => selectWeek(today)} style={styles.todayButton}>
            <Badge label="Back to today" tint="accent" />
          </Touchable>
        )}
      </View>
    </PeriodSwitcher>
  );
}

const styles = StyleSheet.create({
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  todayButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
