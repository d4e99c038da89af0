import type { GenerationTask } from '@creator-planner/core/api/generation';
import { REPORT_REASONS, type ReportReason } from '@creator-planner/core/api/reports';
import { MAX_FIELD_LENGTH, truncateText } from '@creator-planner/core/text/storableText';
import type { ReactNode } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import { MenuSheet } from '../../ui/MenuSheet.tsx';
import { showToast } from '../../ui/toast.ts';
import type { SheetState } from '../../ui/useSheet.ts';

const REASON_LABELS: Record<ReportReason, string> = {
  offensive: 'It’s offensive',
  harmful: 'It could cause harm',
  misleading: 'It’s false or misleading',
  other: 'Something else',
};

export interface ReportedOutput {
  task: GenerationTask;
  /** Sent to the operator as JSON. */
  output: object;
}

export function ReportSheet({
  state,
  task,
  output,
}: ReportedOutput & { state: SheetState }): ReactNode {
  const { api } = useAccount();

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
    <MenuSheet
      state={state}
      title="What’s wrong with it?"
      items={REPORT_REASONS.map((reason) => ({
        label: REASON_LABELS[reason],
        onSelect: () => void sendReport(reason),
      }))}
    />
  );
}
