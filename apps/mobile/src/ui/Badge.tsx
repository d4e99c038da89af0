import { type Platform, PLATFORM_NAMES } from '@creator-planner/core/platforms';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tint, TINTS } from './colors.ts';
import { Icon, type IconSource } from './Icon.tsx';
import { Text } from './Text.tsx';
import { useColors } from './theme.ts';
import { radii, spacing } from './tokens.ts';

interface BadgeProps {
  label: string;
  tint?: Tint;
  icon?: IconSource;
}

export function Badge({ label, tint = 'neutral', icon }: BadgeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TINTS[tint];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon source={icon} size={12} color={foreground} />}
      <Text variant="badge" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

export function PlatformBadge({ platform }: { platform: Platform }): ReactNode {
  return <Badge label={PLATFORM_NAMES[platform]} icon={platform} tint={platform} />;
}

/** Badges that keep their own width and wrap onto further lines. */
export function BadgeRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', flexShrink: 1, gap: 6 },
});
