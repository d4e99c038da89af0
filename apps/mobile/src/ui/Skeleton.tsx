import type { ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useColors } from './theme.ts';
import { radii } from './tokens.ts';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** A pulsing block in the shape of content that is loading. By default, one line of text. */
export function Skeleton({
  width = '100%',
  height = 12,
  borderRadius = radii.pill,
}: SkeletonProps): ReactNode {
  const backgroundColor = useColors().surfaceMuted;
  const shouldReduceMotion = useReducedMotion();

  return (
    <Animated.View
      style={[
        { width, height, borderRadius, backgroundColor },
        !shouldReduceMotion && PULSE_ANIMATION,
      ]}
    />
  );
}
