import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import { OPEN_DRAFT_ID } from '../../data/account/localValues.ts';

/** Stores `draftId` as `OPEN_DRAFT_ID` whenever the screen is focused. */
export function useOpenDraftTracking(draftId: string): void {
  const { localStore } = useAccount();

  useFocusEffect(
    useCallback(() => localStore.setValue(OPEN_DRAFT_ID, draftId), [localStore, draftId]),
  );
}
