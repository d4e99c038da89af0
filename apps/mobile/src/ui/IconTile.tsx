import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tint, TINTS } from './colors.ts';
import { Icon, type IconSource } from './Icon.tsx';
import { useColors } from './theme.ts';

interface IconTileProps {
  icon: IconSource;
  tint: Tint;
  size?: number;
}

/** An icon on a tinted rounded square. For a platform, pass its name as both props. */
export function IconTile({ icon, tint, size = 44 }: IconTileProps): ReactNode {
  const { foreground, background } = TINTS[tint];
  const backgroundColor = useColors()[background];

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon source={icon} size={Math.round(size * 0.46)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
