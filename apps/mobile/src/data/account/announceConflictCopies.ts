import { COLLECTIONS } from '@creator-planner/core/records/collections';
import type { Entry } from '@creator-planner/sync/storage/entry';

import { showToast } from '../../ui/toast.ts';

import { LAST_SYNCED_AT } from './localValues.ts';
import type { Account } from './openAccount.ts';

function listConflictCopyIds(entries: Entry[]): string[] {
  return entries
    .filter(({ record }) => record !== null && 'isConflictCopy' in record && record.isConflictCopy)
    .map(({ id }) => id);
}

/** Shows a toast when a pull brings a new conflict copy. Returns the unsubscribe function. */
export function announceConflictCopies({ table, localStore }: Account): () => void {
  const storedEntries = COLLECTIONS.flatMap((collection) => table.listEntries(collection));
  const knownIds = new Set(listConflictCopyIds(storedEntries));

  return table.subscribe((entries) => {
    const newIds = listConflictCopyIds(entries).filter((id) => !knownIds.has(id));
    for (const id of newIds) knownIds.add(id);

    // The first pull on a device brings old copies.
    if (newIds.length > 0 && localStore.getValue(LAST_SYNCED_AT) !== null) {
      showToast({
        message:
          'Two devices changed the same text. Both versions are kept: see Sync in your Profile.',
        isError: true,
      });
    }
  });
}
