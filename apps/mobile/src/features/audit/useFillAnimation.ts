import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '../../ui/tokens.ts';

/** Moves from 0 to `fraction` on the UI thread. Under Reduce Motion, `withTiming` jumps there. */
export function useFillAnimation(fraction: number): SharedValue<number> {
  const animatedFraction = useSharedValue(0);

  useEffect(() => {
    animatedFraction.set(withTiming(fraction, { duration: durations.slow }));
  }, [animatedFraction, fraction]);

  return animatedFraction;
}
