import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from './ListRow.tsx';
import { Skeleton } from './Skeleton.tsx';
import { radii, spacing } from './tokens.ts';

const TITLE_WIDTHS = ['75%', '60%', '85%', '65%'] as const;

/** The shape of the trend feed while it loads. */
export function FeedSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.feed}>
      <Skeleton height={168} borderRadius={radii.card} />
      <Skeleton width={96} />
      <RowGroup>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <Skeleton width={44} height={44} borderRadius={radii.tile} />
            <View style={styles.lines}>
              <Skeleton width={width} />
              <Skeleton width="40%" />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  feed: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
