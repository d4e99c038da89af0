import type { Collection, RecordTypes } from '@creator-planner/core/records/collections';
import type { RecordStore } from '@creator-planner/sync/RecordStore';

import { useAccount } from './account/AccountContext.ts';
import { useFocusedSubscription } from './useFocusedSubscription.ts';

/** Re-renders only when the selected value changes. `select` must not create an object or array. */
export function useStoreValue<Value>(select: (store: RecordStore) => Value): Value {
  const { store } = useAccount();
  return useFocusedSubscription(store, () => select(store));
}

export function useRecord<Name extends Collection>(
  collection: Name,
  id: string | null | undefined,
): RecordTypes[Name] | undefined {
  return useStoreValue((store) => (id ? store.getRecord(collection, id) : undefined));
}

export function useRecords<Name extends Collection>(
  collection: Name,
): readonly RecordTypes[Name][] {
  return useStoreValue((store) => store.listRecords(collection));
}
