import { getWeekDates } from '@creator-planner/core/time/calendar';
import { useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { PlannerSelection } from '../usePlannerSelection.ts';

import type { EdgeScroll } from './useEdgeScroll.ts';
import { getScrollOffsetForDay, type WeekLayout } from './weekLayout.ts';

/** The rows report their heights in separate events, after the render that changed them. */
const LAYOUT_DEBOUNCE_MS = 150;

/** Scrolls the selected day into view, once for each `selection` with `shouldScroll`. */
export function useScrollToSelection(
  selection: PlannerSelection,
  layout: WeekLayout,
  { scrollRef, scrollOffset }: Pick<EdgeScroll, 'scrollRef' | 'scrollOffset'>,
): void {
  const isMotionReduced = useReducedMotion();
  const handledSelectionRef = useRef<PlannerSelection>(null);

  useEffect(() => {
    const isPending = selection.shouldScroll && selection !== handledSelectionRef.current;
    if (!isPending || layout.viewportHeight === 0) return;

    const timer = setTimeout(() => {
      handledSelectionRef.current = selection;
      const dayIndex = getWeekDates(selection.date).indexOf(selection.date);
      const y = getScrollOffsetForDay(layout, dayIndex, scrollOffset.get());
      if (y !== scrollOffset.get()) scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
    }, LAYOUT_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [selection, layout, scrollRef, scrollOffset, isMotionReduced]);
}
