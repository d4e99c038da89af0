import { useState } from 'react';
import { type DerivedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Copies a UI-thread number that starts at 0 into React state whenever it changes. */
export function useSharedValueState(source: DerivedValue<number>): number {
  const [value, setValue] = useState(0);

  useAnimatedReaction(
    () => source.get(),
    (nextValue, previousValue) => {
      if (nextValue !== previousValue) scheduleOnRN(setValue, nextValue);
    },
  );
  return value;
}
