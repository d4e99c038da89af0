import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '../../ui/theme.ts';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout.ts';

import { useFillAnimation } from './useFillAnimation.ts';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const MAX_SCORE = 100;
/** In the units of a 100 by 100 view box. */
const CIRCLE = { cx: 50, cy: 50, r: 45, strokeWidth: 10, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

/** Fills clockwise from the top, with `children` in its centre. */
export function ScoreRing({ score, children }: { score: number; children: ReactNode }): ReactNode {
  const colors = useColors();
  const size = useIsCompactLayout() ? 92 : 104;
  const fraction = useFillAnimation(score / MAX_SCORE);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...CIRCLE} stroke={colors.onEmphasisMuted} />
          {score > 0 && (
            <AnimatedCircle
              {...CIRCLE}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={CIRCUMFERENCE}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
