import type { PlannerDay } from '@creator-planner/core/planner/periods';
import { formatCount } from '@creator-planner/core/text/numberText';
import { formatDate, formatLongDate } from '@creator-planner/core/time/dateText';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../ui/Icon.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createStyles } from '../../../ui/theme.ts';
import { radii, spacing } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';

interface CalendarCellProps {
  day: PlannerDay;
  isSelected: boolean;
  isToday: boolean;
  onPress: () => void;
}

// Seven columns leave no room for larger text or more logos.
const MAX_FONT_SCALE = 1.3;
const MAX_LOGO_COUNT = 3;

export function CalendarCell({
  day: { date, posts },
  isSelected,
  isToday,
  onPress,
}: CalendarCellProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  const logoCount = posts.length > MAX_LOGO_COUNT ? 1 : posts.length;

  return (
    <Touchable
      role="radio"
      aria-label={`${formatLongDate(date)}, ${formatCount(posts.length, 'post')}`}
      aria-checked={isSelected}
      accessibilityHint={isToday ? 'Today' : undefined}
      onPress={onPress}
      style={[styles.cell, isToday && styles.todayCell, isSelected && styles.selectedCell]}
    >
      <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatDate(date, 'd')}
      </Text>
      <View style={styles.logos}>
        {posts.slice(0, logoCount).map(({ draft: { id, platform } }) => (
          <Icon key={id} source={platform} size={12} color={isSelected ? color : platform} />
        ))}
        {posts.length > logoCount && (
          <Text variant="badge" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {`+${posts.length - logoCount}`}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  // The border separates adjacent backgrounds without narrowing the touch target.
  cell: {
    alignItems: 'center',
    paddingVertical: 7,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  todayCell: { backgroundColor: colors.accentBackground },
  selectedCell: { backgroundColor: colors.accent },
  logos: { minHeight: spacing.lg, flexDirection: 'row', alignItems: 'center', gap: 1 },
}));
