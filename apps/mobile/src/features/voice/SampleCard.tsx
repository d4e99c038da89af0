import {
  MAX_VOICE_SAMPLE_COUNT,
  type VoiceSample,
} from '@creator-planner/core/records/voiceSample';
import { truncateGraphemes } from '@creator-planner/core/text/graphemes';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../data/account/AccountContext.ts';
import { deleteWithUndo } from '../../data/deleteWithUndo.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { getDirectionStyle } from '../../ui/getDirectionStyle.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';

const COLLAPSED_LENGTH = 140;

export function SampleCard({ sample, index }: { sample: VoiceSample; index: number }): ReactNode {
  const { store } = useAccount();
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = truncateGraphemes(sample.text, COLLAPSED_LENGTH);
  const isLong = excerpt !== sample.text;

  function removeSample(): void {
    deleteWithUndo(store, { collection: 'voice', ids: [sample.id], message: 'Sample removed' });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        {index >= MAX_VOICE_SAMPLE_COUNT && (
          <Text variant="label" color="warning" style={styles.unusedLabel}>
            {`Not used: only your newest ${MAX_VOICE_SAMPLE_COUNT} count`}
          </Text>
        )}
        <Text style={getDirectionStyle(excerpt)}>
          {isLong && !isExpanded ? `${excerpt.trimEnd()}…` : sample.text}
        </Text>
        {isLong && (
          <Button
            label={isExpanded ? 'Show less' : 'Show all'}
            variant="plain"
            size="small"
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.expandButton}
          />
        )}
      </View>
      <IconButton
        icon={Trash}
        label={`Remove sample ${index + 1}`}
        variant="plain"
        onPress={removeSample}
        style={styles.removeButton}
      />
    </Card>
  );
}

// The negative margins give full touch targets without adding to the card's padding.
const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.lg },
  texts: { flex: 1 },
  unusedLabel: { marginBottom: spacing.xs },
  expandButton: { alignSelf: 'flex-start', marginBottom: -spacing.md },
  removeButton: { margin: -spacing.md },
});
