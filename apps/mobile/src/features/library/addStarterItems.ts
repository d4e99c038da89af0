import { STARTER_ITEMS } from '@creator-planner/core/library/starterItems';

import type { Account } from '../../data/account/openAccount.ts';
import { createLibraryItem } from '../../data/library/libraryActions.ts';
import { showToast } from '../../ui/toast.ts';

/** Adds the starter set, and offers Undo. */
export function addStarterItems(account: Account): void {
  const { store } = account;
  const timeMs = Date.parse(account.getTimestamp());

  const addedItems = STARTER_ITEMS.map((item, index) => {
    // The Library lists the newest item first, so descending timestamps keep the set's order.
    const createdAt = new Date(timeMs - index).toISOString();
    return { ...item, id: createLibraryItem(account, { ...item, platform: null }, createdAt) };
  });

  function deleteUneditedItems(): void {
    for (const { id, text } of addedItems) {
      if (store.getRecord('library', id)?.text === text) store.deleteRecord('library', id);
    }
  }

  showToast({
    message: 'Starter set added',
    action: { label: 'Undo', onPress: deleteUneditedItems },
  });
}
