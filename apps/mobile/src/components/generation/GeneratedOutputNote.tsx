import type { GenerationTask } from '@creator-planner/core/api/generation';
import { REPORT_REASONS, type ReportReason } from '@creator-planner/core/api/reports';
import { MAX_FIELD_LENGTH, truncateText } from '@creator-planner/core/text/storableText';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../data/account/AccountContext.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { MenuSheet } from '../../ui/MenuSheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { showToast } from '../../ui/toast.ts';
import { spacing } from '../../ui/tokens.ts';
import { useSheet } from '../../ui/useSheet.ts';

const REASON_LABELS: Record<ReportReason, string> = {
  offensive: 'It’s offensive',
  harmful: 'It could cause harm',
  misleading: 'It’s false or misleading',
  other: 'Something else',
};

interface GeneratedOutputNoteProps {
  task: GenerationTask;
  /** Sent to the operator as JSON if the creator reports it. */
  output: object;
  isSample: boolean;
}

/** Labels generated output as a sample or as AI-written, and lets the creator report it. */
export function GeneratedOutputNote({
  task,
  output,
  isSample,
}: GeneratedOutputNoteProps): ReactNode {
  const { api } = useAccount();
  const reasonMenu = useSheet();

  async function sendReport(reason: ReportReason): Promise<void> {
    const content = truncateText(JSON.stringify(output), MAX_FIELD_LENGTH);
    try {
      await api.sendReport({ task, reason, content });
      showToast({ message: 'Thanks. Your report was sent with this text.' });
    } catch {
      const action = { label: 'Retry', onPress: () => void sendReport(reason) };
      showToast({ message: 'Couldn’t send your report.', isError: true, action });
    }
  }

  return (
    <View style={styles.row}>
      {isSample && <Badge label="Sample" tint="warning" />}
      <Text variant="caption" color="textSecondary" style={styles.note}>
        {isSample ? 'Example text, not from an AI.' : 'Written by AI. Check it before you post.'}
      </Text>
      <Button label="Report" icon={Flag} variant="plain" size="small" onPress={reasonMenu.open} />

      <MenuSheet
        state={reasonMenu}
        title="What’s wrong with it?"
        items={REPORT_REASONS.map((reason) => ({
          label: REASON_LABELS[reason],
          onSelect: () => void sendReport(reason),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  note: { flex: 1 },
});
