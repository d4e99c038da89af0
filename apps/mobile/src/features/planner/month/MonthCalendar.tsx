import { getCalendarRows, type PlannerPeriod } from '@creator-planner/core/planner/periods';
import { getMonthStart } from '@creator-planner/core/time/calendar';
import { formatDate } from '@creator-planner/core/time/dateText';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PeriodSwitcher } from '../../../components/schedule/PeriodSwitcher.tsx';
import { Card } from '../../../ui/Card.tsx';
import { Text } from '../../../ui/Text.tsx';
import { spacing } from '../../../ui/tokens.ts';
import { useAnnouncement } from '../../../ui/useAnnouncement.ts';
import { useIsCompactLayout } from '../../../ui/useIsCompactLayout.ts';

import { CalendarCell } from './CalendarCell.tsx';

interface MonthCalendarProps {
  month: PlannerPeriod;
  selectedDate: string;
  today: string;
  onSelectDate: (date: string) => void;
}

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

export function MonthCalendar({
  month,
  selectedDate,
  today,
  onSelectDate,
}: MonthCalendarProps): ReactNode {
  const isCompact = useIsCompactLayout();
  const title = formatDate(selectedDate, 'LLLL yyyy');
  useAnnouncement(title);

  function stepMonth(monthOffset: number): void {
    const monthStart = getMonthStart(selectedDate, monthOffset);
    onSelectDate(monthStart === getMonthStart(today) ? today : monthStart);
  }

  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <PeriodSwitcher unit="month" onStep={stepMonth}>
        <Text role="heading" variant="heading" style={styles.centered}>
          {title}
        </Text>
      </PeriodSwitcher>

      <View aria-hidden style={styles.row}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text key={index} variant="badge" color="textSecondary" style={styles.centered}>
            {initial}
          </Text>
        ))}
      </View>

      <View role="radiogroup">
        {getCalendarRows(month).map((cells, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {cells.map((day, columnIndex) => (
              <View key={columnIndex} style={styles.column}>
                {day && (
                  <CalendarCell
                    day={day}
                    isSelected={day.date === selectedDate}
                    isToday={day.date === today}
                    onPress={() => onSelectDate(day.date)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  // Seven 44-point touch targets need most of the screen's padding on a narrow phone.
  compactCard: { marginHorizontal: -spacing.md, paddingHorizontal: 0 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  centered: { flex: 1, textAlign: 'center' },
});
