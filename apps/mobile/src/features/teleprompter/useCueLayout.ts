import type { CueSheet } from '@creator-planner/core/script/cues';
import { useCallback, useMemo } from 'react';
import {
  type DerivedValue,
  interpolate,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';

import { useSharedValueState } from './useSharedValueState.ts';

interface CueLayout {
  currentIndex: number;
  /** The top of each cue, then the bottom of the last one, in points. */
  cueOffsets: DerivedValue<number[]>;
  /** The offset that is at the reading line. */
  scrollOffset: DerivedValue<number>;
  /** A worklet: the position, in seconds, that lies `distance` points past the reading line. */
  getSecondsAtDistance: (distance: number) => number;
  setCueHeight: (index: number, height: number) => void;
}

const UNMEASURED_CUE_HEIGHT = 120;

/** Maps script time to a vertical offset, so that each cue takes its own time to pass. */
export function useCueLayout(
  { cues, totalSeconds }: CueSheet,
  positionSeconds: SharedValue<number>,
): CueLayout {
  const cueTimes = useMemo(
    () => [...cues.map((cue) => cue.startSeconds), totalSeconds],
    [cues, totalSeconds],
  );
  const lastIndex = cues.length - 1;
  const cueHeights = useSharedValue(cues.map(() => UNMEASURED_CUE_HEIGHT));

  const cueOffsets = useDerivedValue(() => {
    const offsets = [0];
    let totalHeight = 0;
    for (const height of cueHeights.get()) {
      totalHeight += height;
      offsets.push(totalHeight);
    }
    return offsets;
  });
  const scrollOffset = useDerivedValue(() =>
    interpolate(positionSeconds.get(), cueTimes, cueOffsets.get()),
  );

  const currentIndex = useSharedValueState(
    useDerivedValue(() => {
      const seconds = positionSeconds.get();
      const nextIndex = cueTimes.findIndex((time) => time > seconds);
      return nextIndex === -1 ? lastIndex : nextIndex - 1;
    }),
  );

  const getSecondsAtDistance = useCallback(
    (distance: number) => {
      'worklet';
      // `scrollOffset` updates once a frame, and a drag can report several moves in one.
      const offset = interpolate(positionSeconds.get(), cueTimes, cueOffsets.get());
      return interpolate(offset + distance, cueOffsets.get(), cueTimes, 'clamp');
    },
    [positionSeconds, cueOffsets, cueTimes],
  );

  const setCueHeight = useCallback(
    (index: number, height: number) =>
      cueHeights.modify((heights) => {
        'worklet';
        heights[index] = height;
        return heights;
      }),
    [cueHeights],
  );

  return { currentIndex, cueOffsets, scrollOffset, getSecondsAtDistance, setCueHeight };
}
