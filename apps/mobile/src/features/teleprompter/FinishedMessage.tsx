import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../ui/IconTile.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useAnnouncement } from '../../ui/useAnnouncement.ts';

const TITLE = 'That’s a wrap';

export function FinishedMessage(): ReactNode {
  useAnnouncement(TITLE);

  return (
    <View style={styles.message}>
      <IconTile icon={Clapperboard} tint="accent" size={56} />
      <Text role="heading" variant="title" color="onEmphasis" style={styles.centered}>
        {TITLE}
      </Text>
      <Text color="onEmphasisSecondary" style={styles.centered}>
        Go again, or drag back to redo a line.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  centered: { textAlign: 'center' },
});
