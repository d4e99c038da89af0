import { CONNECTION } from './account/localValues.ts';
import { useLocalSelector } from './useLocalValue.ts';

/** False without a network, and also while the server is unreachable. */
export function useIsOnline(): boolean {
  return useLocalSelector(CONNECTION, (state) => state.hasNetwork && state.isServerReachable);
}
