import NetInfo from '@react-native-community/netinfo';
import { fetch } from 'expo/fetch';

import type { Network } from '../services/services.ts';

export function createNetwork(): Network {
  // API requests show whether the server is reachable, so NetInfo's third-party probe is off.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown, which must not block requests.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    // Expo's fetch streams a response body; React Native's does not.
    fetch,
  };
}
