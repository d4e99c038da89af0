import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useSheet } from '../../ui/useSheet.ts';

import { type ReportedOutput, ReportSheet } from './ReportSheet.tsx';

/** Labels generated output as a sample or as AI-written, and lets the creator report it. */
export function GeneratedOutputNote({
  isSample,
  ...reportedOutput
}: ReportedOutput & { isSample: boolean }): ReactNode {
  const reportSheet = useSheet();

  return (
    <View style={styles.row}>
      {isSample && <Badge label="Sample" tint="warning" />}
      <Text variant="caption" color="textSecondary" style={styles.note}>
        {isSample ? 'Example text, not from an AI.' : 'Written by AI. Check it before you post.'}
      </Text>
      <Button label="Report" icon={Flag} variant="plain" size="small" onPress={reportSheet.open} />
      <ReportSheet state={reportSheet} {...reportedOutput} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  note: { flex: 1 },
});
