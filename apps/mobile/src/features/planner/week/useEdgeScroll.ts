import { useEffect } from 'react';
import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  clamp,
  type ScrollHandlerProcessed,
  scrollTo,
  type SharedValue,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

import { getEdgeScrollVelocity, type WeekLayout } from './weekLayout.ts';

export interface EdgeScroll {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  handleScroll: ScrollHandlerProcessed;
}

interface EdgeScrollOptions {
  isActive: boolean;
  pointerY: SharedValue<number>;
  /** Without it, a long press near an edge would scroll another day under the pointer. */
  hasPointerMoved: SharedValue<boolean>;
}

/** While `isActive`, scrolls on each frame in which `pointerY` is near an edge of the viewport. */
export function useEdgeScroll(
  layout: WeekLayout,
  { isActive, pointerY, hasPointerMoved }: EdgeScrollOptions,
): EdgeScroll {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const distance = getEdgeScrollVelocity(layout, pointerY.get()) * (timeSincePreviousFrame ?? 0);
    const maxOffset = layout.contentHeight - layout.viewportHeight;
    if (!hasPointerMoved.get() || distance === 0 || maxOffset <= 0) return;

    scrollOffset.set(clamp(scrollOffset.get() + distance, 0, maxOffset));
    scrollTo(scrollRef, 0, scrollOffset.get(), false);
  }, false);

  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);

  return { scrollRef, scrollOffset, handleScroll };
}
