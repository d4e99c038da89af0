import { randomBytes, randomUUID } from 'node:crypto';

import { Duration } from 'luxon';
import { TextInput } from 'react-native';

import { FakeNotifications } from '../../../dev/preview/FakeNotifications.ts';
import { createMemoryStorage } from '../memoryStorage.ts';
import { TEST_NOW } from '../testClock.ts';

function createStorageFactory(files) {
  return {
    openStorage(id, encryptionKey) {
      if (!files.has(id)) files.set(id, { encryptionKey, storage: createMemoryStorage() });
      const file = files.get(id);
      if (file.encryptionKey !== encryptionKey) throw new Error(`Wrong key for storage "${id}"`);
      return file.storage;
    },
    deleteStorage: (id) => void files.delete(id),
  };
}

function FakeTimePicker({ time, onChange }) {
  return <TextInput aria-label="Time" value={time} onChangeText={onChange} />;
}

/** The state of a simulated phone, and the `services` through which the app reaches it. */
export function createFakePhone(apiUrl) {
  const networkListeners = new Set();
  let isConnected = true;
  let timeMs = Date.parse(TEST_NOW);

  const phone = {
    files: new Map(),
    secrets: new Map(),
    /** Each request as "METHOD /path". */
    requests: [],
    isServerReachable: true,
    /** Requests wait for this promise, as on a stalled network. */
    requestDelay: Promise.resolve(),
    timeZone: 'Europe/Lisbon',
    uses24HourClock: true,

    setConnected(value) {
      isConnected = value;
      for (const listener of networkListeners) listener(value);
    },

    /** The app reads the clock again when it returns to the foreground. */
    advanceTime(duration) {
      timeMs += Duration.fromObject(duration).toMillis();
    },
  };

  phone.services = {
    apiUrl,
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(isConnected);
        return () => networkListeners.delete(listener);
      },
      async fetch(url, init) {
        if (!isConnected || !phone.isServerReachable) throw new TypeError('Network request failed');
        phone.requests.push(`${init.method} ${new URL(url).pathname}`);
        if (!init.signal.aborted) await phone.requestDelay;
        return fetch(url, init);
      },
    },
    storage: createStorageFactory(phone.files),
    secureStore: {
      getSecret: (key) => phone.secrets.get(key) ?? null,
      setSecret: (key, value) => void phone.secrets.set(key, value),
      deleteSecret: async (key) => void phone.secrets.delete(key),
    },
    device: {
      getTimeMs: () => timeMs,
      getTimeZone: () => phone.timeZone,
      uses24HourClock: () => phone.uses24HourClock,
      createId: randomUUID,
      createRandomBytes: randomBytes,
    },
    sharing: {
      copyText: jest.fn().mockResolvedValue(),
      shareText: jest.fn().mockResolvedValue(),
      shareFile: jest.fn().mockResolvedValue(),
      deleteSharedFiles: jest.fn().mockResolvedValue(),
      openUrl: jest.fn().mockResolvedValue(),
      openSystemSettings: jest.fn().mockResolvedValue(),
    },
    haptics: { playFeedback: jest.fn() },
    display: {
      hideSplashScreen: jest.fn(),
      isScreenReaderEnabled: jest.fn().mockResolvedValue(false),
      keepAwake: jest.fn(() => jest.fn()),
    },
    notifications: new FakeNotifications(),
    diagnostics: {
      configure: jest.fn(),
      logEvent: jest.fn(),
      logError: jest.fn(),
      flushEvents: jest.fn().mockResolvedValue(),
      isGateEnabled: jest.fn(() => true),
      subscribeToGates: () => () => {},
    },
    media: {
      captureView: jest.fn().mockResolvedValue(new Uint8Array()),
      requestSavePermission: jest.fn().mockResolvedValue(true),
      saveImage: jest.fn().mockResolvedValue(),
    },
    TimePicker: FakeTimePicker,
  };

  return phone;
}
