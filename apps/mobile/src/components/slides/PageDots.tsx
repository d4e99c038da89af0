import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../ui/colors.ts';
import { useColors } from '../../ui/theme.ts';
import { radii, spacing } from '../../ui/tokens.ts';

interface PageDotsProps {
  count: number;
  currentIndex: number;
  color?: ColorName;
}

export function PageDots({ count, currentIndex, color = 'text' }: PageDotsProps): ReactNode {
  const backgroundColor = useColors()[color];
  if (count < 2) return null;

  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, { backgroundColor }, index !== currentIndex && styles.inactiveDot]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  inactiveDot: { opacity: 0.25 },
});
