import type { WritableCollection } from '@creator-planner/core/records/collections';
import { useEffect, useState } from 'react';

import { useAccount } from './account/AccountContext.ts';

interface FocusHandlers {
  onFocus: () => void;
  onBlur: () => void;
}

/** Pass the result to an input. While it has the focus, a pull does not replace the record. */
export function useRecordLock(collection: WritableCollection, id: string): FocusHandlers {
  const { store } = useAccount();
  const [isFocused, setIsFocused] = useState(false);

  useEffect(
    () => (isFocused ? store.lockRecord(collection, id) : undefined),
    [isFocused, store, collection, id],
  );

  return { onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false) };
}
