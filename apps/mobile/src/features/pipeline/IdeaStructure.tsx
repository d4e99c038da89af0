import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../ui/Badge.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';

/** Any part may be missing while the structure streams. */
interface IdeaStructureProps {
  title?: string | null;
  angle?: string | null;
  outline?: readonly (string | undefined)[];
}

export function IdeaStructure({ title, angle, outline = [] }: IdeaStructureProps): ReactNode {
  return (
    <>
      {Boolean(title) && <Text variant="heading">{title}</Text>}
      {Boolean(angle) && <Text color="textSecondary">{angle}</Text>}
      {outline.filter(Boolean).map((point, index) => (
        <View key={index} style={styles.point}>
          <Badge label={String(index + 1)} />
          <Text style={styles.pointText}>{point}</Text>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  pointText: { flex: 1 },
});
