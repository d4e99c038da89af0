import { formatAge } from '@creator-planner/core/time/dateText';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LAST_SYNCED_AT } from '../../data/account/localValues.ts';
import { useLocalValue } from '../../data/useLocalValue.ts';
import { useNow } from '../../data/useNow.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';

import type { SyncDescription } from './useSyncSummary.ts';

export function SyncStatusCard({ icon, tint, title, message }: SyncDescription): ReactNode {
  const lastSyncedAt = useLocalValue(LAST_SYNCED_AT);
  const now = useNow();

  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tint={tint} size={64} />
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
      {lastSyncedAt !== null && <Badge label={`Last synced ${formatAge(lastSyncedAt, now)}`} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.xl },
  title: { marginTop: spacing.sm, textAlign: 'center' },
  message: { marginBottom: spacing.xs, textAlign: 'center' },
});
