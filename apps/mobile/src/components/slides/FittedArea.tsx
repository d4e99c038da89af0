import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Rectangle } from './themes/slideTheme.ts';

interface FittedAreaProps {
  /** In canvas units. */
  area: Rectangle;
  /** Points per canvas unit. */
  scale: number;
  children: ReactNode;
}

/**
 * Centres `children` vertically in `area`, and scales them down if they are taller. Font sizes come
 * from estimated widths, which a phone's fallback font can exceed.
 */
export function FittedArea({ area, scale, children }: FittedAreaProps): ReactNode {
  const [contentHeight, setContentHeight] = useState(0);
  const height = area.height * scale;
  const contentScale = contentHeight > height ? height / contentHeight : 1;

  return (
    <View
      style={[
        styles.area,
        { left: area.x * scale, top: area.y * scale, width: area.width * scale, height },
      ]}
    >
      <View
        onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
        style={[styles.content, { transform: [{ scale: contentScale }] }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', justifyContent: 'center' },
  // An absolute view has no height constraint, so its text is measured whole, never clipped.
  content: { position: 'absolute', left: 0, right: 0 },
});
