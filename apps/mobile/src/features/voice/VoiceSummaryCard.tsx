import { MAX_VOICE_SAMPLE_COUNT } from '@creator-planner/core/records/voiceSample';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../ui/Card.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { radii, spacing } from '../../ui/tokens.ts';

export function VoiceSummaryCard({ sampleCount }: { sampleCount: number }): ReactNode {
  const styles = useStyles();
  const usedCount = Math.min(sampleCount, MAX_VOICE_SAMPLE_COUNT);

  return (
    <Card variant="emphasis">
      <Text role="heading" variant="heading" color="onEmphasis">
        Sound like yourself
      </Text>
      <Text color="onEmphasisSecondary">
        Add posts you wrote and love. The AI reads them for your rhythm, humour and favourite words
        whenever it writes for you.
      </Text>
      <View style={styles.progress}>
        {Array.from({ length: MAX_VOICE_SAMPLE_COUNT }, (_, index) => (
          <View key={index} style={[styles.segment, index < usedCount && styles.filledSegment]} />
        ))}
        <Text variant="label" color="onEmphasis" style={styles.count}>
          {`${usedCount} of ${MAX_VOICE_SAMPLE_COUNT}`}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
  segment: {
    flex: 1,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.onEmphasisMuted,
  },
  filledSegment: { backgroundColor: colors.accent },
  count: { marginLeft: spacing.sm },
}));
