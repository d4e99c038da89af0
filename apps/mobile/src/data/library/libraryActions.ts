import { getInsertion } from '@creator-planner/core/library/getInsertion';
import type { LibraryItem } from '@creator-planner/core/records/libraryItem';
import type { RecordStore } from '@creator-planner/sync/RecordStore';

import { showToast } from '../../ui/toast.ts';
import type { Account } from '../account/openAccount.ts';

export type NewLibraryItem = Pick<LibraryItem, 'kind' | 'text' | 'tags' | 'platform'>;

/** Returns the id of the new item. */
export function createLibraryItem(account: Account, item: NewLibraryItem): string {
  const id = account.createId();
  const createdAt = account.getTimestamp();
  account.store.saveRecord('library', { ...item, id, createdAt, isConflictCopy: false });
  return id;
}

/** Saves the items that the Library does not hold yet, and confirms with a toast. */
export function saveToLibrary(account: Account, items: NewLibraryItem[]): void {
  const savedItems = account.store.listRecords('library');
  const newItems = items.filter(
    ({ kind, text }) => !savedItems.some((saved) => saved.kind === kind && saved.text === text),
  );

  for (const item of newItems) createLibraryItem(account, item);
  showToast({ message: newItems.length > 0 ? 'Saved to Library' : 'Already in your Library' });
}

/** Inserts the item's text into a draft, and offers Undo. */
export function insertLibraryItem(store: RecordStore, draftId: string, item: LibraryItem): void {
  const draft = store.getRecord('drafts', draftId);
  if (!draft) return;

  const { field, text } = getInsertion(draft, item);
  const previousText = draft[field];
  store.updateRecord('drafts', draftId, { [field]: text });

  function undoInsertion(): void {
    if (store.getRecord('drafts', draftId)?.[field] === text) {
      store.updateRecord('drafts', draftId, { [field]: previousText });
    } else {
      showToast({ message: 'Not undone, because you’ve edited the text since.' });
    }
  }

  showToast({
    message: 'Inserted into your draft',
    action: { label: 'Undo', onPress: undoInsertion },
  });
}
