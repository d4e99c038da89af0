import type { CueSheet } from '@creator-planner/core/script/cues';
import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { Easing, withTiming } from 'react-native-reanimated';

import { useLocalValue } from '../../data/useLocalValue.ts';
import { DARK_COLORS } from '../../ui/colors.ts';
import { durations } from '../../ui/tokens.ts';

import { CueText } from './CueText.tsx';
import { EdgeFade } from './EdgeFade.tsx';
import { FONT_SIZE } from './teleprompterSettings.ts';
import { useCueLayout } from './useCueLayout.ts';
import type { Playback } from './usePlayback.ts';

const LINE_HEIGHT_RATIO = 1.3;
// Only nearby cues are mounted: iOS keeps a bitmap of every text view, whether visible or not.
const PRECEDING_CUE_COUNT = 6;
const FOLLOWING_CUE_COUNT = 16;
/** A released drag continues for the distance that its velocity covers in this time. */
const FLING_SECONDS = 0.15;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The script, passing a reading line near the front camera. A tap pauses it and a drag moves it. */
export function ScrollingScript({
  cueSheet,
  playback,
}: {
  cueSheet: CueSheet;
  playback: Playback;
}): ReactNode {
  const { cues } = cueSheet;
  const { phase, positionSeconds, togglePlayback } = playback;
  const fontSize = useLocalValue(FONT_SIZE);
  const { currentIndex, cueOffsets, scrollOffset, getSecondsAtDistance, setCueHeight } =
    useCueLayout(cueSheet, positionSeconds);

  const panGesture = usePanGesture({
    testID: 'script-pan',
    onUpdate: ({ changeY }) => positionSeconds.set(getSecondsAtDistance(-changeY)),
    onDeactivate: ({ velocityY }) => {
      const seconds = getSecondsAtDistance(-velocityY * FLING_SECONDS);
      positionSeconds.set(
        withTiming(seconds, { duration: durations.slow, easing: Easing.out(Easing.quad) }),
      );
    },
  });
  const tapGesture = useTapGesture({ runOnJS: true, onActivate: togglePlayback });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  function moveByCue({ nativeEvent }: AccessibilityActionEvent): void {
    const cue = cues[currentIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)];
    if (cue) positionSeconds.set(cue.startSeconds);
  }

  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  const firstIndex = Math.max(currentIndex - PRECEDING_CUE_COUNT, 0);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label="Script"
        aria-valuetext={cues[currentIndex]?.text}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={moveByCue}
        style={styles.viewport}
      >
        <View style={[styles.readingLine, { height: lineHeight }]}>
          {phase !== 'finished' && <View style={styles.highlight} />}
          {cues.slice(firstIndex, currentIndex + FOLLOWING_CUE_COUNT).map((cue, sliceIndex) => {
            const index = firstIndex + sliceIndex;
            return (
              <CueText
                key={index}
                cue={cue}
                index={index}
                nextCue={cues[index + 1]}
                fontSize={fontSize}
                lineHeight={lineHeight}
                cueOffsets={cueOffsets}
                scrollOffset={scrollOffset}
                onHeightChange={setCueHeight}
              />
            );
          })}
        </View>
        <EdgeFade />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  readingLine: { position: 'absolute', top: '24%', left: 0, right: 0 },
  highlight: {
    flex: 1,
    borderLeftWidth: 6,
    borderColor: DARK_COLORS.accent,
    backgroundColor: DARK_COLORS.surfaceEmphasis,
  },
});
