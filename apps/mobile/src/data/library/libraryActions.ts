import { getInsertion } from '@creator-planner/core/library/getInsertion';
import { LIBRARY_KIND_NAMES } from '@creator-planner/core/library/kindNames';
import { addTags } from '@creator-planner/core/library/tags';
import type { LibraryItem } from '@creator-planner/core/records/libraryItem';
import type { RecordStore } from '@creator-planner/sync/RecordStore';

import { showToast } from '../../ui/toast.ts';
import type { Account } from '../account/openAccount.ts';
import { deleteWithUndo } from '../deleteWithUndo.ts';
import { updateDraftWithUndo } from '../drafts/updateDraftWithUndo.ts';

export type NewLibraryItem = Pick<LibraryItem, 'kind' | 'text' | 'tags' | 'platform'>;

/** Returns the id of the new item. Tags that the server would refuse are omitted. */
export function createLibraryItem(
  account: Account,
  item: NewLibraryItem,
  createdAt = account.getTimestamp(),
): string {
  const id = account.createId();
  const { tags } = addTags([], item.tags.join(','));
  account.store.saveRecord('library', { ...item, id, tags, createdAt, isConflictCopy: false });
  return id;
}

export function deleteLibraryItem(
  store: RecordStore,
  { id, kind }: Pick<LibraryItem, 'id' | 'kind'>,
): void {
  const message = `${LIBRARY_KIND_NAMES[kind].singular} deleted`;
  deleteWithUndo(store, { collection: 'library', ids: [id], message });
}

export function isInLibrary(store: RecordStore, { kind, text }: NewLibraryItem): boolean {
  return store.listRecords('library').some((item) => item.kind === kind && item.text === text);
}

/** Saves the items that the Library does not hold yet, and confirms with a toast. */
export function saveToLibrary(account: Account, items: NewLibraryItem[]): void {
  const newItems = items.filter((item) => !isInLibrary(account.store, item));

  for (const item of newItems) createLibraryItem(account, item);
  showToast({ message: newItems.length > 0 ? 'Saved to Library' : 'Already in your Library' });
}

/** Inserts the item's text into a draft, and offers Undo. */
export function insertLibraryItem(store: RecordStore, draftId: string, item: LibraryItem): void {
  const draft = store.getRecord('drafts', draftId);
  if (!draft) return;

  const { field, text } = getInsertion(draft, item);
  updateDraftWithUndo(store, {
    draftId,
    changes: { [field]: text },
    message: 'Inserted into your draft',
  });
}
