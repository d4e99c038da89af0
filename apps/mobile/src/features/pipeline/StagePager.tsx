import { IDEA_STAGES, type IdeaStage } from '@creator-planner/core/records/idea';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations, spacing } from '../../ui/tokens.ts';

const LAST_INDEX = IDEA_STAGES.length - 1;
const PAGE_CHANGE_DISTANCE = 80;
/** A fling counts as the distance that it would cover in this time. */
const FLING_SECONDS = 0.15;
const TIMING = { duration: durations.slow };

interface StagePagerProps {
  stage: IdeaStage;
  onChange: (stage: IdeaStage) => void;
  renderPage: (stage: IdeaStage) => ReactNode;
}

export function StagePager({ stage, onChange, renderPage }: StagePagerProps): ReactNode {
  const index = IDEA_STAGES.indexOf(stage);
  const [pageWidth, setPageWidth] = useState(1);
  /** In pages, fractional during a swipe. */
  const position = useSharedValue(index);

  useEffect(() => position.set(withTiming(index, TIMING)), [index, position]);

  function selectIndex(nextIndex: number): void {
    onChange(IDEA_STAGES[nextIndex] ?? stage);
  }

  const gesture = usePanGesture({
    testID: 'swipe stages',
    // A drag that starts vertically is left to the page's list.
    activeOffsetX: [-spacing.md, spacing.md],
    failOffsetY: [-spacing.sm, spacing.sm],
    onUpdate: (event) => {
      'worklet';
      position.set(clamp(index - event.translationX / pageWidth, 0, LAST_INDEX));
    },
    onDeactivate: (event) => {
      'worklet';
      const distance = event.canceled ? 0 : event.translationX + event.velocityX * FLING_SECONDS;
      const step = Math.abs(distance) < PAGE_CHANGE_DISTANCE ? 0 : -Math.sign(distance);
      const nextIndex = clamp(index + step, 0, LAST_INDEX);
      position.set(withTiming(nextIndex, TIMING));
      scheduleOnRN(selectIndex, nextIndex);
    },
  });

  const pagesStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * pageWidth }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        onLayout={(event) => setPageWidth(event.nativeEvent.layout.width)}
        style={styles.viewport}
      >
        <Animated.View style={[styles.pages, pagesStyle]}>
          {IDEA_STAGES.map((pageStage) => (
            <View key={pageStage} aria-hidden={pageStage !== stage} style={styles.page}>
              {renderPage(pageStage)}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  pages: { flex: 1, flexDirection: 'row', width: `${100 * IDEA_STAGES.length}%` },
  page: { flex: 1 },
});
