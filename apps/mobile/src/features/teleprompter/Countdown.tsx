import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DARK_COLORS } from '../../ui/colors.ts';
import { Text } from '../../ui/Text.tsx';
import { radii } from '../../ui/tokens.ts';
import { useAnnouncement } from '../../ui/useAnnouncement.ts';

const COUNTDOWN_SECONDS = 3;

export function Countdown({ onEnd }: { onEnd: () => void }): ReactNode {
  const [remainingSeconds, setRemainingSeconds] = useState(COUNTDOWN_SECONDS);
  useAnnouncement(String(remainingSeconds));

  useEffect(() => {
    const timer = setTimeout(() => {
      if (remainingSeconds === 1) onEnd();
      else setRemainingSeconds(remainingSeconds - 1);
    }, 1000);
    return () => clearTimeout(timer);
  }, [remainingSeconds, onEnd]);

  return (
    <View
      accessible
      role="timer"
      aria-label={`Starting in ${remainingSeconds}`}
      style={styles.circle}
    >
      <Text variant="display" color="onAccent" allowFontScaling={false} style={styles.digit}>
        {remainingSeconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 132,
    height: 132,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: DARK_COLORS.accent,
    boxShadow: `0 0 48px 32px ${DARK_COLORS.background}`,
  },
  digit: { fontSize: 80, lineHeight: 96 },
});
