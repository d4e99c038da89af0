import type { WritableCollection } from '@creator-planner/core/records/collections';
import type { RecordStore } from '@creator-planner/sync/RecordStore';

import { showToast } from '../ui/toast.ts';

import { deleteDraft } from './drafts/draftActions.ts';

interface Deletion {
  collection: WritableCollection;
  ids: string[];
  message: string;
}

/** Hides records at once, and deletes them when the toast ends without Undo. */
export function deleteWithUndo(store: RecordStore, { collection, ids, message }: Deletion): void {
  for (const id of ids) store.hideRecord(collection, id);

  function undoDeletion(): void {
    for (const id of ids) store.unhideRecord(collection, id);
  }

  function commitDeletion(): void {
    // Undo, or saving the record again, has unhidden it.
    for (const id of ids.filter((candidate) => store.isHidden(collection, candidate))) {
      if (collection === 'drafts') deleteDraft(store, id);
      else store.deleteRecord(collection, id);
    }
  }

  showToast({ message, action: { label: 'Undo', onPress: undoDeletion }, onEnd: commitDeletion });
}
