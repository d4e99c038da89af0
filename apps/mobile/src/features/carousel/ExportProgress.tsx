import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../ui/Text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { radii, sizes, spacing } from '../../ui/tokens.ts';

interface ExportProgressProps {
  status: 'capturing' | 'saving';
  completedCount: number;
  slideCount: number;
}

/** Has the shape of the buttons that it replaces, so the footer does not move. */
export function ExportProgress({
  status,
  completedCount,
  slideCount,
}: ExportProgressProps): ReactNode {
  const styles = useStyles();
  const slideNumber = completedCount + 1;
  const label = `${status === 'capturing' ? 'Preparing' : 'Saving'} ${slideNumber} of ${slideCount}…`;

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.track}>
      <View style={[styles.fill, { width: `${(100 * slideNumber) / slideCount}%` }]} />
      <Text variant="rowTitle" color="onEmphasis" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    minHeight: sizes.control,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceEmphasis,
  },
  fill: { position: 'absolute', top: 0, bottom: 0, opacity: 0.3, backgroundColor: colors.accent },
  label: { paddingHorizontal: spacing.lg, textAlign: 'center', fontVariant: ['tabular-nums'] },
}));
