import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow } from '../../ui/Button.tsx';
import { spacing } from '../../ui/tokens.ts';

import { SettingStepper } from './SettingStepper.tsx';
import { FONT_SIZE, SPEED_PERCENT } from './teleprompterSettings.ts';
import type { Playback } from './usePlayback.ts';

const PRIMARY_BUTTONS = {
  ready: { label: 'Start', icon: Play },
  countdown: { label: 'Pause', icon: Pause },
  playing: { label: 'Pause', icon: Pause },
  paused: { label: 'Resume', icon: Play },
  finished: { label: 'Go again', icon: RotateCcw },
};

export function PlaybackControls({ playback }: { playback: Playback }): ReactNode {
  return (
    <View style={styles.controls}>
      <ButtonRow>
        <SettingStepper
          setting={SPEED_PERCENT}
          title="Speed"
          decrementLabel="Slower"
          incrementLabel="Faster"
          formatValue={(percent) => `${(percent / 100).toFixed(1)}×`}
        />
        <SettingStepper
          setting={FONT_SIZE}
          title="Size"
          decrementLabel="Smaller text"
          incrementLabel="Larger text"
          formatValue={String}
        />
      </ButtonRow>
      <Button
        {...PRIMARY_BUTTONS[playback.phase]}
        variant="accent"
        onPress={playback.togglePlayback}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
