import { formatDuration } from '@creator-planner/core/script/scriptDuration';
import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { DARK_COLORS } from '../../ui/colors.ts';
import { IconButton, type IconButtonProps } from '../../ui/IconButton.tsx';
import { Text } from '../../ui/Text.tsx';
import { radii, spacing } from '../../ui/tokens.ts';

import type { Playback } from './usePlayback.ts';
import { useSharedValueState } from './useSharedValueState.ts';

interface PlaybackHeaderProps {
  playback: Playback;
  totalSeconds: number;
  speed: number;
}

function RoundButton(props: IconButtonProps): ReactNode {
  return <IconButton variant="plain" color="onEmphasis" style={styles.button} {...props} />;
}

/** Close, the elapsed and total time at the current speed, and Restart. */
export function PlaybackHeader({ playback, totalSeconds, speed }: PlaybackHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { positionSeconds, restartScript } = playback;
  const durationSeconds = Math.round(totalSeconds / speed);
  const elapsedSeconds = useSharedValueState(
    useDerivedValue(() => Math.floor((positionSeconds.get() * durationSeconds) / totalSeconds)),
  );
  const progressStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: positionSeconds.get() / totalSeconds }],
  }));

  return (
    <View style={styles.header}>
      <RoundButton icon={X} label="Close teleprompter" onPress={navigation.goBack} />
      <View style={styles.progress}>
        <Text variant="control" color="onEmphasis" style={styles.clock}>
          {`${formatDuration(elapsedSeconds)} / ${formatDuration(durationSeconds)}`}
        </Text>
        <View style={styles.track}>
          <Animated.View style={[styles.fill, progressStyle]} />
        </View>
      </View>
      <RoundButton icon={RotateCcw} label="Restart" onPress={restartScript} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  button: { backgroundColor: DARK_COLORS.surfaceMuted },
  progress: { flex: 1, gap: 6 },
  clock: { textAlign: 'center', fontVariant: ['tabular-nums'] },
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: DARK_COLORS.onEmphasisMuted,
  },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: DARK_COLORS.accent },
});
