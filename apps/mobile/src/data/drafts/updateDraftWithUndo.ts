import type { DraftContent } from '@creator-planner/core/records/draft';
import type { RecordStore } from '@creator-planner/sync/RecordStore';

import { showToast } from '../../ui/toast.ts';

interface DraftUpdate {
  draftId: string;
  changes: Partial<DraftContent>;
  message: string;
}

/** Offers Undo in a toast. Undo is refused once a changed field has been edited again. */
export function updateDraftWithUndo(
  store: RecordStore,
  { draftId, changes, message }: DraftUpdate,
): void {
  const draft = store.getRecord('drafts', draftId);
  if (!draft) return;

  const fields = Object.keys(changes) as (keyof DraftContent)[];
  const previousValues = Object.fromEntries(fields.map((field) => [field, draft[field]]));
  store.updateRecord('drafts', draftId, changes);

  function undoUpdate(): void {
    const currentDraft = store.getRecord('drafts', draftId);
    if (fields.every((field) => currentDraft?.[field] === changes[field])) {
      store.updateRecord('drafts', draftId, previousValues);
    } else {
      showToast({ message: 'Not undone, because you’ve edited the text since.' });
    }
  }

  showToast({ message, action: { label: 'Undo', onPress: undoUpdate } });
}
