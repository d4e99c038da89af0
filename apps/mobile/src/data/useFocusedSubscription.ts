import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

interface Observable {
  subscribe(listener: () => void): () => void;
}

/**
 * Like `useSyncExternalStore`, but a covered screen ignores changes until it is focused again. A
 * keystroke therefore does no work on other screens. `getValue` must return a stable value.
 */
export function useFocusedSubscription<Value>(source: Observable, getValue: () => Value): Value {
  const navigation = use(NavigationContext);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const unsubscribe = source.subscribe(() => {
        if (!navigation || navigation.isFocused()) onChange();
      });

      return () => {
        removeFocusListener?.();
        unsubscribe();
      };
    },
    [source, navigation],
  );

  return useSyncExternalStore(subscribe, getValue);
}
