import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from './theme.ts';
import { radii, spacing } from './tokens.ts';

interface CardProps extends ViewProps {
  /** `rows` has no padding, for children that bring their own. */
  variant?: 'surface' | 'rows' | 'emphasis' | 'accent';
}

export function Card({ variant = 'surface', style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.surface, styles[variant], style]} {...props} />;
}

/** `isInset` is for the rows of a card that has no padding. */
export function Divider({ isInset = false }: { isInset?: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.insetDivider]} />;
}

export interface SegmentPosition {
  isFirst: boolean;
  isLast: boolean;
}

export function getSegmentPosition(index: number, count: number): SegmentPosition {
  return { isFirst: index === 0, isLast: index === count - 1 };
}

/** One row of a card whose rows are separate items of a list. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: SegmentPosition & { children: ReactNode }): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  surface: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  rows: { gap: 0, padding: 0, overflow: 'hidden' },
  emphasis: { borderColor: colors.surfaceEmphasis, backgroundColor: colors.surfaceEmphasis },
  accent: { borderColor: colors.accent, backgroundColor: colors.accent },
  divider: { height: 1, backgroundColor: colors.border },
  insetDivider: { marginHorizontal: spacing.md },
  segment: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
