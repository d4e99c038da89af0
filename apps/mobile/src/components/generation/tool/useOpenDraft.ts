import { hashDraftContent } from '@creator-planner/core/drafts/draftContent';
import type { DraftContent } from '@creator-planner/core/records/draft';
import { useNavigation } from '@react-navigation/native';

import { useAccount } from '../../../data/account/AccountContext.ts';
import { createDraft } from '../../../data/drafts/draftActions.ts';

import type { Tool, ToolTask } from './defineTool.ts';
import { updateResult } from './toolActions.ts';

/**
 * Returns a function that opens `content` in the editor. Content that was saved from the current
 * result before opens that draft again, with any edits made to it since.
 */
export function useOpenDraft<Task extends ToolTask>(
  tool: Tool<Task>,
): (content: DraftContent) => void {
  const account = useAccount();
  const navigation = useNavigation();
  const { store, localStore } = account;

  return function openDraft(content) {
    const { result } = localStore.getValue(tool.state);
    const contentHash = hashDraftContent(content);
    const savedId = result?.draftIds[contentHash];
    const sourceTrendId = result?.submission.sourceTrendId ?? null;

    const savedDraft = savedId === undefined ? undefined : store.getRecord('drafts', savedId);
    const draftId = savedDraft?.id ?? createDraft(account, { ...content, sourceTrendId });
    updateResult(localStore, tool, ({ draftIds }) => ({
      draftIds: { ...draftIds, [contentHash]: draftId },
    }));
    navigation.navigate('DraftEditor', { draftId });
  };
}
