import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../ui/theme.ts';
import { radii, spacing } from '../../ui/tokens.ts';

/** Replaces the chart on an emphasis card when a trend has no history. */
export function MomentumBar({ momentum }: { momentum: number }): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${momentum}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.onEmphasisMuted,
  },
  fill: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
