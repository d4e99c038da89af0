import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TrendRow } from '../../components/trends/TrendRow.tsx';
import { useAccount } from '../../data/account/AccountContext.ts';
import { removeWatchItems } from '../../data/trends/watchActions.ts';
import { Badge } from '../../ui/Badge.tsx';
import { CardSegment } from '../../ui/Card.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';

import { SwipeToRemove } from './SwipeToRemove.tsx';
import type { WatchlistRow } from './watchlistRows.ts';

function RowContent({ row }: { row: WatchlistRow }): ReactNode {
  const account = useAccount();

  function removeItem(): void {
    removeWatchItems(account, [row.itemId]);
  }

  // The keys keep a recycled row from inheriting the swipe offset of a removed one.
  switch (row.type) {
    case 'watchedTrend':
      return (
        <SwipeToRemove key={row.itemId} name={row.trend.title} onRemove={removeItem}>
          <TrendRow trend={row.trend} />
        </SwipeToRemove>
      );
    case 'keyword':
      return (
        <SwipeToRemove key={row.itemId} name={row.keyword} onRemove={removeItem}>
          <View style={styles.keyword}>
            <Text role="heading" variant="subheading" style={styles.keywordText}>
              {`“${row.keyword}”`}
            </Text>
            {row.unseenCount > 0 && <Badge label={`${row.unseenCount} new`} tint="accent" />}
            <IconButton
              icon={X}
              label={`Stop watching ${row.keyword}`}
              variant="plain"
              onPress={removeItem}
            />
          </View>
        </SwipeToRemove>
      );
    case 'match':
      return <TrendRow trend={row.trend} isUnseen={row.isUnseen} />;
    case 'noMatch':
      return (
        <Text variant="caption" color="textSecondary" style={styles.noMatch}>
          Nothing matches yet. New trends show up here.
        </Text>
      );
  }
}

export function WatchlistRowView({ row }: { row: WatchlistRow }): ReactNode {
  return (
    <View style={row.isLast && styles.lastRow}>
      {row.type === 'watchedTrend' && row.isFirst && <SectionHeader title="Watched trends" />}
      <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
        <RowContent row={row} />
      </CardSegment>
    </View>
  );
}

const styles = StyleSheet.create({
  lastRow: { paddingBottom: spacing.md },
  keyword: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.md,
  },
  keywordText: { flex: 1 },
  noMatch: { paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
});
