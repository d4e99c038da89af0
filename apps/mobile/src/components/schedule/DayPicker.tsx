import { getWeekDates } from '@creator-planner/core/time/calendar';
import { formatDate, formatLongDate } from '@creator-planner/core/time/dateText';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../ui/Text.tsx';
import { createStyles, useColors } from '../../ui/theme.ts';
import { radii, sizes, spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

interface DayPickerProps {
  selectedDate: string;
  today: string;
  /** Dates that already have a post. */
  occupiedDates: ReadonlySet<string>;
  onChange: (date: string) => void;
}

// Seven columns leave no room for larger text.
const MAX_FONT_SCALE = 1.3;

/** The seven days of the week that contains `selectedDate`. */
export function DayPicker({
  selectedDate,
  today,
  occupiedDates,
  onChange,
}: DayPickerProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();

  return (
    <View role="radiogroup" style={styles.row}>
      {getWeekDates(selectedDate).map((date) => {
        const isSelected = date === selectedDate;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={date}
            role="radio"
            aria-label={formatLongDate(date)}
            aria-checked={isSelected}
            accessibilityHint={occupiedDates.has(date) ? 'Already has a post' : undefined}
            onPress={() => onChange(date)}
            style={styles.target}
          >
            <View
              style={[styles.day, date === today && styles.today, isSelected && styles.selectedDay]}
            >
              <Text
                variant="badge"
                color={isSelected || date === today ? color : 'textSecondary'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {formatDate(date, 'ccc')}
              </Text>
              <Text variant="heading" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {formatDate(date, 'd')}
              </Text>
              <View
                style={[styles.dot, occupiedDates.has(date) && { backgroundColor: colors[color] }]}
              />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -2 },
  target: { flex: 1, minWidth: sizes.touchTarget, paddingHorizontal: 2 },
  day: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  today: { backgroundColor: colors.accentBackground },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
}));
