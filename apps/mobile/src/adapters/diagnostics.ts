import type { KeyValueStorage } from '@creator-planner/sync/storage/keyValueStorage';
import { LogLevel, StatsigClient, type StatsigOptions } from '@statsig/js-client';

import type { Diagnostics, GateName } from '../services/diagnostics.ts';

interface DiagnosticsOptions {
  /** Without a key nothing is sent, and every gate is on. */
  clientKey: string | undefined;
  /** Holds the previous launch's gate values, which apply until Statsig responds or fails. */
  storage: KeyValueStorage;
  networkConfig?: StatsigOptions['networkConfig'];
}

const GATE_NAMES: GateName[] = ['yt_lab_enabled'];
const KNOWN_ERROR_NAMES = ['TypeError', 'RangeError', 'ReferenceError', 'SyntaxError', 'ApiError'];

/** `error.name` is writable, so only known values are reported. */
function getErrorType(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  return KNOWN_ERROR_NAMES.includes(error.name) ? error.name : 'Error';
}

/**
 * With `loggingEnabled: 'disabled'`, the SDK still sends gate-check counts and exception reports,
 * and keeps other events to send later. So logging stays enabled, and consent is enforced in
 * `sendRequest`: a success response without a request makes the SDK discard the events.
 */
function createClient(
  clientKey: string,
  networkConfig: StatsigOptions['networkConfig'],
  canSendEvents: () => boolean,
): StatsigClient {
  async function sendRequest(url: string, init: RequestInit): Promise<Response> {
    const isGateRequest = new URL(url).pathname.endsWith('/initialize');
    return isGateRequest || canSendEvents() ? fetch(url, init) : new Response('', { status: 202 });
  }

  const options: StatsigOptions = {
    disableStableID: true,
    // The SDK would store its session id and last response, and send both after the next launch.
    disableStorage: true,
    loggingEnabled: 'always',
    logLevel: LogLevel.None,
    networkConfig: {
      // Without these lists, the SDK queries a third party's DNS service after a timeout.
      initializeFallbackUrls: [],
      logEventFallbackUrls: [],
      ...networkConfig,
      networkOverrideFunc: sendRequest,
    },
  };
  return new StatsigClient(clientKey, {}, options);
}

export function createDiagnostics({
  clientKey,
  storage,
  networkConfig,
}: DiagnosticsOptions): Diagnostics {
  const gateListeners = new Set<() => void>();
  let client: StatsigClient | undefined;
  let hasConsent = false;
  let canSendEvents = false;

  async function loadGates(statsig: StatsigClient): Promise<void> {
    await statsig.initializeAsync();

    for (const name of GATE_NAMES) {
      // Statsig reports false for a gate that it could not load, and the default here is on.
      const { value, details } = statsig.getFeatureGate(name, { disableExposureLog: true });
      storage.set(name, !value && details.reason.endsWith(':Recognized') ? 'off' : 'on');
    }
    for (const listener of gateListeners) listener();
  }

  /** Discards the queued events, so that none is sent across a change of consent. */
  async function applyConsentChange(statsig: StatsigClient): Promise<void> {
    canSendEvents = false;
    await statsig.flush();
    canSendEvents = hasConsent;
  }

  function enqueueEvent(eventName: string, metadata: Record<string, string>): void {
    if (canSendEvents) client?.logEvent({ eventName, metadata });
  }

  return {
    configure(options) {
      if (!clientKey || (client && options.hasConsent === hasConsent)) return;
      hasConsent = options.hasConsent;
      if (client) return void applyConsentChange(client);

      canSendEvents = hasConsent;
      client = createClient(clientKey, networkConfig, () => canSendEvents);
      void loadGates(client);
    },
    logEvent: ({ name, ...metadata }) => enqueueEvent(name, metadata),
    logError(error, source) {
      enqueueEvent('error', { source, type: getErrorType(error) });
      // The process may end before the next scheduled flush.
      void client?.flush();
    },
    flushEvents: async () => client?.flush(),
    isGateEnabled: (name) => !clientKey || storage.getString(name) !== 'off',
    subscribeToGates(listener) {
      gateListeners.add(listener);
      return () => gateListeners.delete(listener);
    },
  };
}
