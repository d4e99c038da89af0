import { LIBRARY_KIND_NAMES } from '@creator-planner/core/library/kindNames';
import type { LibraryItem } from '@creator-planner/core/records/libraryItem';
import { formatAge } from '@creator-planner/core/time/dateText';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LibraryItemText } from '../../components/library/LibraryItemText.tsx';
import { useNow } from '../../data/useNow.ts';
import { useSharing } from '../../data/useSharing.ts';
import { Badge, BadgeRow } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

const MAX_VISIBLE_TAG_COUNT = 3;

interface LibraryItemCardProps {
  item: LibraryItem;
  onPress: (item: LibraryItem) => void;
}

function SavedTime({ timestamp }: { timestamp: string }): ReactNode {
  const now = useNow();

  return (
    <Text variant="caption" color="textSecondary">
      {`Saved ${formatAge(timestamp, now)}`}
    </Text>
  );
}

export function LibraryItemCard({ item, onPress }: LibraryItemCardProps): ReactNode {
  const { copyText } = useSharing();
  const hiddenTagCount = item.tags.length - MAX_VISIBLE_TAG_COUNT;

  return (
    <View style={styles.row}>
      <Touchable accessibilityHint="Insert, copy, edit or delete" onPress={() => onPress(item)}>
        <Card style={styles.card}>
          <LibraryItemText item={item} />
          <View style={styles.details}>
            <BadgeRow>
              {item.platform && <Icon source={item.platform} size={16} color={item.platform} />}
              {item.isConflictCopy && <Badge label="Conflict copy" tint="warning" />}
              {item.tags.slice(0, MAX_VISIBLE_TAG_COUNT).map((tag, index) => (
                <Badge key={index} label={tag} />
              ))}
              {hiddenTagCount > 0 && <Badge label={`+${hiddenTagCount}`} />}
              {item.tags.length === 0 && <SavedTime timestamp={item.createdAt} />}
            </BadgeRow>
          </View>
        </Card>
      </Touchable>

      {/* A sibling of the card, because a screen reader cannot reach a button inside a button. */}
      <IconButton
        icon={Copy}
        label={`Copy ${LIBRARY_KIND_NAMES[item.kind].singular.toLowerCase()}`}
        variant="plain"
        onPress={() => copyText(item.text)}
        style={styles.copyButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm },
  card: { paddingBottom: spacing.md },
  details: { minHeight: 28, justifyContent: 'center', paddingRight: spacing.xxl },
  copyButton: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
});
