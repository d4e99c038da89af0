import type { WritableCollection } from '@creator-planner/core/records/collections';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAccount } from './account/AccountContext.ts';
import type { Account } from './account/openAccount.ts';

interface FocusHandlers {
  onFocus: () => void;
  onBlur: () => void;
}

/** A focused but idle input must not defer another device's edit indefinitely. */
const TYPING_TIMEOUT_MS = 15_000;

/** Locks the record now and after each local edit. Returns the function that ends this. */
function lockWhileTyping(
  { store, table }: Account,
  collection: WritableCollection,
  id: string,
): () => void {
  let unlockRecord: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function releaseLock(): void {
    clearTimeout(timer);
    unlockRecord?.();
    unlockRecord = undefined;
  }

  function renewLock(): void {
    clearTimeout(timer);
    unlockRecord ??= store.lockRecord(collection, id);
    timer = setTimeout(releaseLock, TYPING_TIMEOUT_MS);
  }

  const unsubscribe = table.subscribe((entries) => {
    if (entries.some((entry) => entry.id === id && entry.status === 'pending')) renewLock();
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') releaseLock();
  });
  renewLock();

  return () => {
    unsubscribe();
    appStateSubscription.remove();
    releaseLock();
  };
}

/** Pass the result to an input. While it is being typed in, a pull does not replace the record. */
export function useRecordLock(collection: WritableCollection, id: string): FocusHandlers {
  const account = useAccount();
  const [isFocused, setIsFocused] = useState(false);

  useEffect(
    () => (isFocused ? lockWhileTyping(account, collection, id) : undefined),
    [isFocused, account, collection, id],
  );

  return { onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false) };
}
