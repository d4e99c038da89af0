import type { Draft } from '@creator-planner/core/records/draft';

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
