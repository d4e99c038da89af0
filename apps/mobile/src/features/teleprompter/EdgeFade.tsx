import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { DARK_COLORS } from '../../ui/colors.ts';

const STOPS = [
  { offset: 0, stopOpacity: 1 },
  { offset: 0.14, stopOpacity: 0 },
  { offset: 0.5, stopOpacity: 0 },
  { offset: 1, stopOpacity: 1 },
];

/** Dims the script with its distance from the reading line. */
export function EdgeFade(): ReactNode {
  return (
    <View style={styles.overlay}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id="edgeFade" x1="0" y1="0" x2="0" y2="1">
            {STOPS.map((stop) => (
              <Stop key={stop.offset} {...stop} stopColor={DARK_COLORS.background} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill="url(#edgeFade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
