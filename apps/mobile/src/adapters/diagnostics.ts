import type { KeyValueStorage } from '@creator-planner/sync/storage/keyValueStorage';
import { LogLevel, StatsigClient, type StatsigOptions } from '@statsig/js-client';

import type { Diagnostics } from '../services/diagnostics.ts';

interface DiagnosticsOptions {
  /** Without a key nothing is sent, and every gate is on. */
  clientKey: string | undefined;
  storage: KeyValueStorage;
  networkConfig?: StatsigOptions['networkConfig'];
}

function createStorageProvider(storage: KeyValueStorage): StatsigOptions['storageProvider'] {
  return {
    isReady: () => true,
    isReadyResolver: () => null,
    getProviderName: () => 'MMKV',
    getItem: (key) => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
    removeItem: (key) => storage.remove(key),
    getAllKeys: () => storage.getAllKeys(),
  };
}

export function createDiagnostics({
  clientKey,
  storage,
  networkConfig,
}: DiagnosticsOptions): Diagnostics {
  const gateListeners = new Set<() => void>();
  let client: StatsigClient | undefined;
  let isLoggingEnabled = false;

  // Statsig stores events while logging is disabled and sends them later, so they are dropped here.
  function sendEvent(eventName: string, metadata: Record<string, string>): void {
    if (isLoggingEnabled) client?.logEvent({ eventName, metadata });
  }

  return {
    configure({ hasConsent }) {
      if (!clientKey) return;
      isLoggingEnabled = hasConsent;
      const loggingEnabled = hasConsent ? 'always' : 'disabled';

      if (client) return client.updateRuntimeOptions({ loggingEnabled });
      client = new StatsigClient(
        clientKey,
        {},
        {
          disableStableID: true,
          loggingEnabled,
          logLevel: LogLevel.None,
          networkConfig,
          storageProvider: createStorageProvider(storage),
        },
      );
      client.on('values_updated', () => gateListeners.forEach((listener) => listener()));
      void client.initializeAsync();
    },
    logEvent: ({ name, ...metadata }) => sendEvent(name, metadata),
    logError: (error, source) =>
      sendEvent('error', { source, type: error instanceof Error ? error.name : typeof error }),
    flushEvents: async () => client?.flush(),
    isGateEnabled(name) {
      // Statsig reports false for a gate that it could not load, and the default here is on.
      const gate = client?.getFeatureGate(name, { disableExposureLog: true });
      return gate?.details.reason.endsWith(':Recognized') ? gate.value : true;
    },
    subscribeToGates(listener) {
      gateListeners.add(listener);
      return () => gateListeners.delete(listener);
    },
  };
}
