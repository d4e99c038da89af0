import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { ColorName } from './colors.ts';
import { Icon, type IconSource } from './Icon.tsx';
import { Text } from './Text.tsx';
import { createStyles } from './theme.ts';
import { radii, sizes, spacing } from './tokens.ts';
import { Touchable, type TouchableProps } from './Touchable.tsx';

interface ChipProps extends TouchableProps {
  label: string;
  /** `radio` for one of several, `checkbox` for any of several, `button` to open a picker. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: IconSource;
  /** The icon's colour while the chip is not selected. */
  iconColor?: ColorName;
  trailingIcon?: IconSource;
}

export function Chip({
  label,
  role = 'radio',
  isSelected = false,
  icon,
  iconColor = 'text',
  trailingIcon,
  style,
  ...props
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon source={icon} size={15} color={isSelected ? color : iconColor} />}
        <Text variant="chip" color={color} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon source={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().group}>{children}</View>;
}

/** One line of chips that scrolls horizontally, out to the edges of the screen. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPill: { borderColor: colors.primary, backgroundColor: colors.primary },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { gap: 6, paddingHorizontal: spacing.lg },
}));
