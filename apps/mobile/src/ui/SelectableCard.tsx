import type { ReactNode } from 'react';

import { createStyles } from './theme.ts';
import { radii, spacing } from './tokens.ts';
import { Touchable, type TouchableProps } from './Touchable.tsx';

interface SelectableCardProps extends TouchableProps {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
}

export function SelectableCard({ isSelected, style, ...props }: SelectableCardProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selectedCard, style]}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The shadow thickens the border without moving the content.
  selectedCard: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
}));
