import type { PlannerDay } from '@creator-planner/core/planner/periods';
import { getIsoDate } from '@creator-planner/core/time/calendar';
import { formatDate, formatLongDate } from '@creator-planner/core/time/dateText';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactNode } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { useNow } from '../../../data/useNow.ts';
import { AddButton } from '../../../ui/AddButton.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createStyles } from '../../../ui/theme.ts';
import { radii, sizes, spacing } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';

interface DayRowProps {
  day: PlannerDay;
  isDropTarget: boolean;
  onAddPost: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
  /** The cards of the day's posts. */
  children: ReactNode;
}

export const DATE_COLUMN_WIDTH = sizes.touchTarget + spacing.sm;

// The date column has a fixed width.
const MAX_FONT_SCALE = 1.3;

function DateLabel({ date, hasAddIcon }: { date: string; hasAddIcon?: boolean }): ReactNode {
  const styles = useStyles();
  const isToday = date === getIsoDate(useNow());
  const secondaryColor = isToday ? 'onAccent' : 'textSecondary';

  return (
    <View aria-hidden style={[styles.dateLabel, isToday && styles.todayLabel]}>
      <Text variant="badge" color={secondaryColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatDate(date, 'ccc')}
      </Text>
      <Text
        variant="subheading"
        color={isToday ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDate(date, 'd')}
      </Text>
      {hasAddIcon && <Icon source={CirclePlus} size={14} color={secondaryColor} />}
    </View>
  );
}

export function DayRow({
  day: { date, posts },
  isDropTarget,
  onAddPost,
  onLayout,
  children,
}: DayRowProps): ReactNode {
  const styles = useStyles();
  const addLabel = `Add a post on ${formatLongDate(date)}`;

  if (posts.length === 0) {
    return (
      <View onLayout={onLayout} style={styles.row}>
        <View style={styles.dateColumn}>
          <DateLabel date={date} />
        </View>
        <AddButton
          label={isDropTarget ? `Move to ${formatDate(date, 'cccc')}` : 'Add a post'}
          aria-label={addLabel}
          onPress={onAddPost}
          style={[styles.addButton, isDropTarget && styles.dropTarget]}
        />
      </View>
    );
  }

  return (
    <View onLayout={onLayout} style={styles.row}>
      <Touchable aria-label={addLabel} onPress={onAddPost} style={styles.dateColumn}>
        <DateLabel date={date} hasAddIcon />
      </Touchable>
      <View collapsable={false} style={[styles.posts, isDropTarget && styles.dropTarget]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', paddingVertical: 5 },
  dateColumn: { width: DATE_COLUMN_WIDTH, alignItems: 'center', paddingRight: spacing.sm },
  dateLabel: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
  todayLabel: { backgroundColor: colors.accent },
  addButton: { flex: 1 },
  posts: { flex: 1, gap: spacing.xs, borderRadius: radii.field },
  // The shadow draws the outline without changing the row's height during a drag.
  dropTarget: {
    borderColor: colors.accentBackground,
    backgroundColor: colors.accentBackground,
    boxShadow: `0 0 0 2px ${colors.primary}`,
  },
}));
