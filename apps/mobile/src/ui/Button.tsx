import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { type ColorName, TINTS } from './colors.ts';
import { Icon, type IconSource } from './Icon.tsx';
import { Text } from './Text.tsx';
import { useColors } from './theme.ts';
import { radii, sizes, spacing } from './tokens.ts';
import { Touchable, type TouchableProps } from './Touchable.tsx';

type ButtonVariant = 'primary' | 'secondary' | 'accent' | 'danger' | 'plain';

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconSource;
  trailingIcon?: IconSource;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Takes the free width of a `ButtonRow`. */
  shouldGrow?: boolean;
}

function getButtonColors(
  variant: ButtonVariant,
  isDisabled: boolean,
): { foreground: ColorName; background?: ColorName } {
  if (variant === 'plain') return { foreground: isDisabled ? 'borderStrong' : 'textSecondary' };
  return TINTS[isDisabled ? 'neutral' : variant];
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  isLoading = false,
  shouldGrow = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = getButtonColors(variant, Boolean(disabled));
  const iconSize = size === 'large' ? 20 : 16;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.target, shouldGrow && styles.growing, style]}
      {...props}
    >
      <View
        style={[
          styles.pill,
          styles[size],
          background ? { backgroundColor: colors[background] } : styles.plain,
        ]}
      >
        {isLoading && <ActivityIndicator color={colors[foreground]} />}
        {icon && !isLoading && <Icon source={icon} size={iconSize} color={foreground} />}
        <Text
          variant={size === 'large' ? 'rowTitle' : 'control'}
          color={foreground}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon source={trailingIcon} size={iconSize} color={foreground} />}
      </View>
    </Touchable>
  );
}

/** Buttons side by side, which wrap onto further lines when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  growing: { flexGrow: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    paddingVertical: spacing.xs,
  },
  large: { minHeight: sizes.control, paddingHorizontal: 20, gap: spacing.sm },
  small: { minHeight: sizes.chip, paddingHorizontal: 14, gap: 6 },
  plain: { paddingHorizontal: 0 },
  label: { textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
