import type { ScheduledPost } from '@creator-planner/core/planner/scheduledPosts';
import { formatDate } from '@creator-planner/core/time/dateText';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useTimeFormat } from '../../../data/useTimeFormat.ts';
import { TINTS } from '../../../ui/colors.ts';
import { useColors } from '../../../ui/theme.ts';
import { durations, radii, sizes, spacing } from '../../../ui/tokens.ts';
import { PostSummary } from '../PostSummary.tsx';

import { DATE_COLUMN_WIDTH } from './DayRow.tsx';
import type { WeekDrag } from './useWeekDrag.ts';

interface DragPreviewProps {
  post: ScheduledPost;
  drag: WeekDrag;
  viewportTop: number;
}

const LIFT_ROTATION_DEGREES = -2;
const LIFT_SCALE_INCREASE = 0.03;

/** The copy of a post that follows the pointer, above the scroll view. */
export function DragPreview({ post, drag, viewportTop }: DragPreviewProps): ReactNode {
  const { pointerY, pointerOffsetY, targetDate } = drag;
  const backgroundColor = useColors()[TINTS[post.draft.platform].background];
  const { formatTime } = useTimeFormat();
  const liftProgress = useSharedValue(0);

  // `withTiming` skips the animation under Reduce Motion.
  useEffect(() => liftProgress.set(withTiming(1, { duration: durations.fast })), [liftProgress]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: pointerY.get() - pointerOffsetY.get() - viewportTop },
      { rotate: `${LIFT_ROTATION_DEGREES * liftProgress.get()}deg` },
      { scale: 1 + LIFT_SCALE_INCREASE * liftProgress.get() },
    ],
  }));

  return (
    <Animated.View aria-hidden style={[styles.preview, { backgroundColor }, animatedStyle]}>
      <PostSummary
        draft={post.draft}
        statusText={`${formatDate(targetDate ?? post.date, 'cccc')} · ${formatTime(post.time)}`}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  preview: {
    position: 'absolute',
    top: 0,
    left: spacing.lg + DATE_COLUMN_WIDTH,
    right: spacing.lg,
    paddingRight: sizes.touchTarget,
    borderRadius: radii.field,
    boxShadow: '0 10px 24px rgba(0, 0, 0, 0.22)',
    pointerEvents: 'none',
  },
});
