import { useAccount } from './account/AccountContext.ts';
import type { LocalValue } from './account/LocalStore.ts';
import { useFocusedSubscription } from './useFocusedSubscription.ts';

/** Re-renders only when the selected part changes. `select` must not create an object or array. */
export function useLocalSelector<Value, Selection>(
  definition: LocalValue<Value>,
  select: (value: Value) => Selection,
): Selection {
  const { localStore } = useAccount();
  return useFocusedSubscription(localStore, () => select(localStore.getValue(definition)));
}

export function useLocalValue<Value>(definition: LocalValue<Value>): Value {
  return useLocalSelector(definition, (value) => value);
}
