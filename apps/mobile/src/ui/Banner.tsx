import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type Tint, TINTS } from './colors.ts';
import { Icon, type IconSource } from './Icon.tsx';
import { Text } from './Text.tsx';
import { useColors } from './theme.ts';
import { radii, sizes, spacing } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  icon: IconSource;
  tint?: Tint;
  title?: string;
  message: string;
  action?: LabelledAction;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  tint = 'warning',
  title,
  message,
  action,
  style,
}: BannerProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TINTS[tint];

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon source={icon} size={18} color={foreground} />
      <View style={styles.texts}>
        {title !== undefined && (
          <Text variant="control" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="chip" color={foreground}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="control">{action.label}</Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingVertical: spacing.md,
  },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
