import { hashDraftContent } from '@creator-planner/core/drafts/draftContent';
import type { DraftContent } from '@creator-planner/core/records/draft';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import { useLocalSelector } from '../../data/useLocalValue.ts';
import { useRecord } from '../../data/useRecords.ts';
import { Button } from '../../ui/Button.tsx';

import { markResultSaved, type Tool, type ToolTask } from './toolState.ts';
import { useOpenDraft } from './useOpenDraft.ts';

interface SaveDraftButtonProps<Task extends ToolTask, Output> {
  tool: Tool<Task, Output>;
  /** Assembles the draft from the displayed output. */
  getContent: () => DraftContent;
  isDisabled: boolean;
}

export function SaveDraftButton<Task extends ToolTask, Output>({
  tool,
  getContent,
  isDisabled,
}: SaveDraftButtonProps<Task, Output>): ReactNode {
  const { localStore } = useAccount();
  const openDraft = useOpenDraft(tool);
  const savedDraftId = useLocalSelector(tool.state, ({ result }) =>
    isDisabled ? undefined : result?.draftIds[hashDraftContent(getContent())],
  );
  const isSaved = useRecord('drafts', savedDraftId) !== undefined;

  function saveDraft(): void {
    markResultSaved(localStore, tool);
    openDraft(getContent());
  }

  return (
    <Button
      label={isSaved ? 'Open saved draft' : 'Save as draft'}
      trailingIcon={isSaved ? ArrowRight : undefined}
      shouldGrow
      disabled={isDisabled}
      onPress={saveDraft}
    />
  );
}
