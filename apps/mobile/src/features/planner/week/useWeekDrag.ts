import type { PlannerDay } from '@creator-planner/core/planner/periods';
import type { ScheduledPost } from '@creator-planner/core/planner/scheduledPosts';
import { useEffect, useState } from 'react';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../../../services/ServicesContext.ts';

import { type EdgeScroll, useEdgeScroll } from './useEdgeScroll.ts';
import { findDayIndex, type WeekLayout } from './weekLayout.ts';

export interface WeekDrag {
  /** The post that is being dragged. */
  post: ScheduledPost | undefined;
  /** The date under the pointer, unless `post` is on that date already. */
  targetDate: string | undefined;
  /** A window coordinate. */
  pointerY: SharedValue<number>;
  /** The distance from the top of the dragged card to the pointer. */
  pointerOffsetY: SharedValue<number>;
  hasPointerMoved: SharedValue<boolean>;
  /** A worklet. */
  findDateAtPointer: () => string | undefined;
  setDraggedDraftId: (draftId: string | null) => void;
}

/** The state that the week's draggable posts, drop targets and scroll view share. */
export function useWeekDrag(
  days: PlannerDay[],
  layout: WeekLayout,
): { drag: WeekDrag } & EdgeScroll {
  const { haptics } = useServices();
  const [draggedDraftId, setDraggedDraftId] = useState<string | null>(null);
  const [hoveredDate, setHoveredDate] = useState<string>();
  const pointerY = useSharedValue(0);
  const pointerOffsetY = useSharedValue(0);
  const hasPointerMoved = useSharedValue(false);

  const dates = days.map((day) => day.date);
  const post = days.flatMap((day) => day.posts).find(({ draft }) => draft.id === draggedDraftId);
  const isDragging = post !== undefined;
  const targetDate = isDragging && hoveredDate !== post.date ? hoveredDate : undefined;
  const { scrollRef, scrollOffset, handleScroll } = useEdgeScroll(layout, {
    isActive: isDragging,
    pointerY,
    hasPointerMoved,
  });

  function findDateAtPointer(): string | undefined {
    'worklet';
    return dates[findDayIndex(layout, pointerY.get(), scrollOffset.get())];
  }

  useAnimatedReaction(
    () => (isDragging ? findDayIndex(layout, pointerY.get(), scrollOffset.get()) : -1),
    (dayIndex, previousDayIndex) => {
      if (dayIndex !== previousDayIndex) scheduleOnRN(setHoveredDate, dates[dayIndex]);
    },
  );

  useEffect(() => {
    if (targetDate) haptics.playFeedback('selection');
  }, [haptics, targetDate]);

  return {
    drag: {
      post,
      targetDate,
      pointerY,
      pointerOffsetY,
      hasPointerMoved,
      findDateAtPointer,
      setDraggedDraftId,
    },
    scrollRef,
    scrollOffset,
    handleScroll,
  };
}
