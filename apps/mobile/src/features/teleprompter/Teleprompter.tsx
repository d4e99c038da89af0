import type { ScriptSection } from '@creator-planner/core/records/draft';
import { buildCueSheet } from '@creator-planner/core/script/cues';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalValue } from '../../data/useLocalValue.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { DARK_COLORS } from '../../ui/colors.ts';
import { spacing } from '../../ui/tokens.ts';

import { Countdown } from './Countdown.tsx';
import { FinishedMessage } from './FinishedMessage.tsx';
import { PlaybackControls } from './PlaybackControls.tsx';
import { PlaybackHeader } from './PlaybackHeader.tsx';
import { ScrollingScript } from './ScrollingScript.tsx';
import { SPEED_PERCENT } from './teleprompterSettings.ts';
import { usePlayback } from './usePlayback.ts';

/** White on black in both colour schemes, for legibility at a distance. */
export function Teleprompter({ script }: { script: readonly ScriptSection[] }): ReactNode {
  const { display } = useServices();
  const insets = useSafeAreaInsets();
  // Read once, so that an edit synced from another device cannot move the text during a take.
  const [cueSheet] = useState(() => buildCueSheet(script));
  const speed = useLocalValue(SPEED_PERCENT) / 100;
  const playback = usePlayback(cueSheet.totalSeconds, speed);

  useEffect(() => display.keepAwake(), [display]);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.md) },
      ]}
    >
      <StatusBar style="light" />
      <PlaybackHeader playback={playback} totalSeconds={cueSheet.totalSeconds} speed={speed} />

      <View style={styles.script}>
        <ScrollingScript cueSheet={cueSheet} playback={playback} />
        <View style={styles.overlay}>
          {playback.phase === 'countdown' && <Countdown onEnd={playback.endCountdown} />}
          {playback.phase === 'finished' && <FinishedMessage />}
        </View>
      </View>

      <PlaybackControls playback={playback} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_COLORS.background },
  script: { flex: 1 },
  // It starts below the reading line, which stays legible during the countdown.
  overlay: {
    position: 'absolute',
    top: '34%',
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
