import { getDraftTitle } from '@creator-planner/core/drafts/draftContent';
import type { Draft } from '@creator-planner/core/records/draft';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';

/** The logo, title and status line of a post, for a background in its platform's tint. */
export function PostSummary({
  draft,
  statusText,
}: {
  draft: Draft;
  statusText: string;
}): ReactNode {
  return (
    <View style={styles.row}>
      <Icon source={draft.platform} size={18} color={draft.platform} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {getDraftTitle(draft)}
        </Text>
        <Text variant="label" color={draft.platform}>
          {statusText}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
