import { isDraftBlank } from '@creator-planner/core/drafts/draftContent';
import type { RecordStore } from '@creator-planner/sync/RecordStore';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import { OPEN_DRAFT_ID } from '../../data/account/localValues.ts';
import { deleteDraft } from '../../data/drafts/draftActions.ts';

function isDraftUnused(store: RecordStore, draftId: string): boolean {
  const draft = store.getRecord('drafts', draftId);
  return draft !== undefined && isDraftBlank(draft) && !store.getRecord('slots', draftId);
}

/** Marks the draft as the open one, and deletes it on leaving if it was and still is unused. */
export function useOpenDraft(draftId: string): void {
  const { store, localStore } = useAccount();
  const navigation = useNavigation();

  useFocusEffect(
    useCallback(() => localStore.setValue(OPEN_DRAFT_ID, draftId), [localStore, draftId]),
  );

  useEffect(() => {
    if (!isDraftUnused(store, draftId)) return;

    return navigation.addListener('beforeRemove', () => {
      if (isDraftUnused(store, draftId)) deleteDraft(store, draftId);
    });
  }, [navigation, store, draftId]);
}
