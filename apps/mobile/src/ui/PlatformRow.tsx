import type { Platform } from '@creator-planner/core/platforms';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from './IconTile.tsx';
import { Text } from './Text.tsx';
import { spacing } from './tokens.ts';
import { useIsCompactLayout } from './useIsCompactLayout.ts';

interface PlatformRowProps {
  platform: Platform;
  title: string;
  subtitle: string;
  /** Displayed below the subtitle. */
  details?: ReactNode;
  /** Displayed at the end of the row. */
  children?: ReactNode;
}

/** The layout of a trend or draft in a list. Wrap it in a `Touchable` to make it tappable. */
export function PlatformRow({
  platform,
  title,
  subtitle,
  details,
  children,
}: PlatformRowProps): ReactNode {
  const isCompact = useIsCompactLayout();

  return (
    <View style={styles.row}>
      <IconTile icon={platform} tint={platform} size={isCompact ? 32 : 44} />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
        {details}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
});
