import { isDraftBlank } from '@creator-planner/core/drafts/draftContent';
import type { RecordStore } from '@creator-planner/sync/RecordStore';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import { deleteDraft } from '../../data/drafts/draftActions.ts';

function isDraftUnused(store: RecordStore, draftId: string): boolean {
  const draft = store.getRecord('drafts', draftId);
  return draft !== undefined && isDraftBlank(draft) && !store.getRecord('slots', draftId);
}

/** Deletes the draft when its screen is removed, if it was unused on mount and still is. */
export function useUnusedDraftCleanup(draftId: string): void {
  const { store } = useAccount();
  const navigation = useNavigation();

  useEffect(() => {
    if (!isDraftUnused(store, draftId)) return;

    return navigation.addListener('beforeRemove', () => {
      if (isDraftUnused(store, draftId)) deleteDraft(store, draftId);
    });
  }, [navigation, store, draftId]);
}
