import type { Draft } from '@creator-planner/core/records/draft';

import { useAccount } from '../../data/account/AccountContext.ts';
import { useStoreValue } from '../../data/useRecords.ts';

/** Re-renders only when the selected value changes. Returns undefined if the draft is gone. */
export function useDraftValue<Value>(
  draftId: string,
  select: (draft: Draft) => Value,
): Value | undefined {
  return useStoreValue((store) => {
    const draft = store.getRecord('drafts', draftId);
    return draft && select(draft);
  });
}

type DraftUpdater = (createChanges: (draft: Draft) => Partial<Draft>) => void;

/** Returns a function that edits the current state of the draft, without subscribing to it. */
export function useUpdateDraft(draftId: string): DraftUpdater {
  const { store } = useAccount();

  return (createChanges) => {
    const draft = store.getRecord('drafts', draftId);
    if (draft) store.updateRecord('drafts', draftId, createChanges(draft));
  };
}
