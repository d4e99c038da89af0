import { hashDraftContent } from '@creator-planner/core/drafts/draftContent';
import { hasEditsOutsideDraft } from '@creator-planner/core/generation/outputTexts';
import type { DraftContent } from '@creator-planner/core/records/draft';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';

import { useAccount } from '../../../data/account/AccountContext.ts';
import { useLocalSelector } from '../../../data/useLocalValue.ts';
import { useRecord } from '../../../data/useRecords.ts';
import { Button } from '../../../ui/Button.tsx';

import type { Tool, ToolTask } from './defineTool.ts';
import { markResultSaved } from './toolActions.ts';
import { useOpenDraft } from './useOpenDraft.ts';

interface SaveDraftButtonProps<Task extends ToolTask> {
  tool: Tool<Task>;
  /** Assembles the draft from the displayed output. */
  getContent: () => DraftContent;
  isDisabled: boolean;
}

export function SaveDraftButton<Task extends ToolTask>({
  tool,
  getContent,
  isDisabled,
}: SaveDraftButtonProps<Task>): ReactNode {
  const { localStore } = useAccount();
  const openDraft = useOpenDraft(tool);
  const savedDraftId = useLocalSelector(tool.state, ({ result }) =>
    isDisabled ? undefined : result?.draftIds[hashDraftContent(getContent())],
  );
  const isSaved = useRecord('drafts', savedDraftId) !== undefined;

  function saveDraft(): void {
    const content = getContent();
    const { result } = localStore.getValue(tool.state);
    const hasOmittedEdits = result !== null && hasEditsOutsideDraft(result, content);

    markResultSaved(localStore, tool, { hasOmittedEdits });
    openDraft(content);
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
