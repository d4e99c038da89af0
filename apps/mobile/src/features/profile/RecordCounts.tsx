import type { Collection } from '@creator-planner/core/records/collections';
import { formatNumber } from '@creator-planner/core/text/numberText';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecords } from '../../data/useRecords.ts';
import { Card } from '../../ui/Card.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';

function RecordCount({ collection, label }: { collection: Collection; label: string }): ReactNode {
  const countText = formatNumber(useRecords(collection).length);

  return (
    <Card accessible style={styles.count}>
      <Text variant="heading">{countText}</Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

export function RecordCounts(): ReactNode {
  return (
    <View style={styles.counts}>
      <RecordCount collection="drafts" label="Drafts" />
      <RecordCount collection="ideas" label="Ideas" />
      <RecordCount collection="slots" label="In your Planner" />
      <RecordCount collection="library" label="In your Library" />
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.md },
  count: { flexGrow: 1, flexBasis: '40%', gap: 0 },
});
