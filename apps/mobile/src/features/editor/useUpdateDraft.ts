import type { Draft } from '@creator-planner/core/records/draft';

import { useAccount } from '../../data/account/AccountContext.ts';

type DraftUpdater = (createChanges: (draft: Draft) => Partial<Draft>) => void;

/** Returns a function that edits the current state of the draft, without subscribing to it. */
export function useUpdateDraft(draftId: string): DraftUpdater {
  const { store } = useAccount();

  return (createChanges) => {
    const draft = store.getRecord('drafts', draftId);
    if (draft) store.updateRecord('drafts', draftId, createChanges(draft));
  };
}
