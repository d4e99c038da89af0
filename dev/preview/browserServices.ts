import { createDiagnostics } from '../../apps/mobile/src/adapters/diagnostics.ts';
import type { Network, Services } from '../../apps/mobile/src/services/services.ts';

import { browserMedia } from './browserMedia.ts';
import { browserSharing } from './browserSharing.ts';
import { browserSecureStore, browserStorage } from './browserStorage.ts';
import { BrowserTimePicker } from './BrowserTimePicker.tsx';
import { FakeNotifications } from './FakeNotifications.ts';

const browserNetwork: Network = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      addEventListener(eventName, () => listener(navigator.onLine), { signal: controller.signal });
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
  fetch: (url, init) => fetch(url, init),
};

interface BrowserOptions {
  apiUrl: string;
  clockOffsetMs: number;
}

export function createBrowserServices({ apiUrl, clockOffsetMs }: BrowserOptions): Services {
  const timeOptions = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

  return {
    apiUrl,
    network: browserNetwork,
    storage: browserStorage,
    secureStore: browserSecureStore,
    device: {
      getTimeMs: () => Date.now() + clockOffsetMs,
      getTimeZone: () => timeOptions.timeZone,
      uses24HourClock: () => !timeOptions.hour12,
      createId: () => crypto.randomUUID(),
      createRandomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
    },
    sharing: browserSharing,
    // A desktop browser has no haptics, splash screen or screen timeout.
    haptics: { playFeedback: () => undefined },
    display: {
      hideSplashScreen: () => undefined,
      isScreenReaderEnabled: async () => false,
      keepAwake: () => () => undefined,
    },
    notifications: new FakeNotifications(),
    diagnostics: createDiagnostics({
      clientKey: undefined,
      storage: browserStorage.openStorage('diagnostics'),
    }),
    media: browserMedia,
    TimePicker: BrowserTimePicker,
  };
}
