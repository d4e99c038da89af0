import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { createStyles } from './theme.ts';
import { radii, sizes, spacing } from './tokens.ts';
import { Touchable, type TouchableProps } from './Touchable.tsx';

/** A dashed outline in the position of the item that it adds. */
export function AddButton({
  label,
  style,
  ...props
}: TouchableProps & { label: string }): ReactNode {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon source={Plus} size={16} color="textSecondary" />
      <Text variant="chip" color="textSecondary">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: `${colors.borderStrong}70`,
  },
}));
