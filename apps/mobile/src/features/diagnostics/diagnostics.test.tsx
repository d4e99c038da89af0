import { StatsigClient } from '@statsig/js-client';
import { screen, waitFor } from '@testing-library/react-native';

import {
  enterText,
  findTab,
  openTab,
  pressButton,
  pressControl,
  signInWithCode,
  signOut,
} from '../../../../../test/support/app/interactions.ts';
import {
  createPhone,
  launchApp,
  setAppState,
  startApp,
} from '../../../../../test/support/app/launchApp.tsx';
import { setSwitch } from '../../../../../test/support/app/switches.ts';
import { createMemoryStorage } from '../../../../../test/support/memoryStorage.ts';
import { startStatsigServer } from '../../../../../test/support/statsigServer.ts';
import { createDiagnostics } from '../../adapters/diagnostics.ts';

const CREATOR_TEXT = 'unpublished';
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

// The spy gives access to each client, to await its initialization and to stop its timers.
const initializeSpy = jest.spyOn(StatsigClient.prototype, 'initializeAsync');
let statsig;
let storage;

beforeEach(async () => {
  statsig = await startStatsigServer();
  storage = createMemoryStorage();
  initializeSpy.mockClear();
});

afterEach(async () => {
  await waitForInitialization();
  await Promise.all(initializeSpy.mock.contexts.map((client) => client.shutdown()));
  await statsig.close();
});

function waitForInitialization() {
  return Promise.all(initializeSpy.mock.results.map(({ value }) => value));
}

/** The SDK keeps module state by client key, so a new key stands for a new process. */
function createStatsigPhone(options = { clientKey: `client-${Math.random()}` }) {
  const phone = createPhone();
  const { networkConfig } = statsig;
  phone.services.diagnostics = createDiagnostics({ ...options, storage, networkConfig });
  return phone;
}

async function launchWithStatsig({ diagnosticsOn = false } = {}) {
  const app = await launchApp({
    phone: createStatsigPhone(),
    profile: { diagnosticsOn, niche: CREATOR_TEXT },
  });
  await waitForInitialization();
  return app;
}

function setConsent(isOn) {
  return setSwitch('Anonymous diagnostics', isOn);
}

function listMetadata(name) {
  return statsig
    .listEvents()
    .filter(({ eventName }) => eventName === name)
    .map(({ metadata }) => metadata);
}

/** Opens a screen that throws while rendering, with the creator's text in the error. */
async function causeRenderError({ device }) {
  await openTab('Profile');
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  const deviceSpy = jest.spyOn(device, 'getTimeZone').mockImplementation(() => {
    throw Object.assign(new Error(CREATOR_TEXT), { name: CREATOR_TEXT });
  });

  await pressButton(/^Time zone/);
  await screen.findByText('Something went wrong');
  deviceSpy.mockRestore();
  consoleSpy.mockRestore();
}

describe('anonymity', () => {
  test('events, errors and exception reports hold no id, address or text', async () => {
    statsig.eventStatusCode = 400;
    const { services } = await launchWithStatsig({ diagnosticsOn: true });
    await openTab('Library');
    await pressButton('Add to Library');
    await enterText('Text', CREATOR_TEXT.repeat(5_000));
    await screen.findByText(/^A change couldn’t sync/);
    await pressButton('Done');
    await causeRenderError(services);

    await waitFor(() =>
      expect(listMetadata('error')).toEqual([{ source: 'render', type: 'Error' }]),
    );
    await waitFor(() => expect(statsig.listPaths()).toContain('/v1/sdk_exception'));

    const traffic = JSON.stringify(statsig.requests);
    const { sessionID } = statsig.requests[0].body.statsigMetadata;
    expect(listMetadata('write_refused')).toEqual([{ reason: 'invalid' }]);
    expect(traffic).not.toContain(CREATOR_TEXT);
    expect(traffic).not.toContain('example.com');
    expect(new Set(traffic.match(UUID_PATTERN))).toEqual(new Set([sessionID]));
  });

  test('only gate values are stored, so no identifier outlives the process', async () => {
    await launchWithStatsig({ diagnosticsOn: true });

    expect(storage.getAllKeys()).toEqual(['yt_lab_enabled']);
  });
});

describe('consent', () => {
  test('nothing is sent until onboarding is confirmed', async () => {
    const phone = createStatsigPhone();
    await startApp(phone);
    await signInWithCode('creator@example.com');
    await enterText('Your niche', 'home fitness');
    await pressButton('Continue');
    await pressControl('checkbox', 'TikTok');
    await pressButton('Continue');
    await setConsent(true);
    phone.services.diagnostics.logError(new Error(), 'uncaught');
    await phone.services.diagnostics.flushEvents();
    expect(statsig.requests).toEqual([]);

    await pressButton('Agree and start');

    await waitFor(() => expect(statsig.listPaths()).toContain('/v1/initialize'));
  });

  test('with consent, events are sent when the app enters the background', async () => {
    await launchWithStatsig({ diagnosticsOn: true });
    await openTab('Library');

    await setAppState('background');

    await waitFor(() =>
      expect(listMetadata('screen_viewed')).toContainEqual({ screen: 'Library' }),
    );
  });

  test('without consent, only gate values are requested', async () => {
    const { services } = await launchWithStatsig();

    await causeRenderError(services);
    await services.diagnostics.flushEvents();

    expect(statsig.listPaths()).toEqual(['/v1/initialize']);
  });

  test('without consent, the SDK’s exception report is not sent', async () => {
    await launchWithStatsig();
    const [client] = initializeSpy.mock.contexts;

    // The SDK emits "error" once its request for the report has settled.
    await new Promise((resolve) => {
      client.on('error', resolve);
      client.updateRuntimeOptions(null);
    });

    expect(statsig.listPaths()).toEqual(['/v1/initialize']);
  });

  test('granting consent sends nothing from the time before it', async () => {
    const { services } = await launchWithStatsig();
    await openTab('Profile');

    await setConsent(true);
    await services.diagnostics.flushEvents();
    await openTab('Library');
    await services.diagnostics.flushEvents();

    expect(statsig.listEvents()).toMatchObject([{ metadata: { screen: 'Library' } }]);
  });

  test.each([
    ['withdrawing consent', () => setConsent(false)],
    ['signing out', signOut],
  ])('nothing is sent after %s', async (_action, endConsent) => {
    const { services } = await launchWithStatsig({ diagnosticsOn: true });
    await openTab('Profile');
    await services.diagnostics.flushEvents();
    statsig.requests = [];

    await endConsent();
    services.diagnostics.logError(new Error(), 'uncaught');
    await services.diagnostics.flushEvents();

    expect(statsig.requests).toEqual([]);
  });
});

describe('yt_lab_enabled', () => {
  async function isLabCardVisible() {
    await openTab('Create');
    return screen.queryByRole('button', { name: 'YouTube Lab' }) !== null;
  }

  test.each([
    [{ yt_lab_enabled: false }, false],
    [{ yt_lab_enabled: true }, true],
    [{}, true],
  ])('with the gates %j, the card’s visibility is %s', async (gates, isVisible) => {
    statsig.gates = gates;

    await launchWithStatsig();

    expect(await isLabCardVisible()).toBe(isVisible);
  });

  test('it is on when Statsig is unreachable, even if it was off before', async () => {
    statsig.gates = { yt_lab_enabled: false };
    await launchWithStatsig();
    statsig.isReachable = false;

    await launchWithStatsig();

    expect(await isLabCardVisible()).toBe(true);
  });

  test('without a client key it is on, and nothing is sent', async () => {
    const phone = createStatsigPhone({ clientKey: undefined });

    await launchApp({ phone, profile: { diagnosticsOn: true } });

    expect(await isLabCardVisible()).toBe(true);
    expect(statsig.requests).toEqual([]);
  });
});

test('the error screen leads back to the signed-in app', async () => {
  const { services } = await launchApp();
  await causeRenderError(services);

  await pressButton('Back to the app');

  expect(await findTab('Trends')).toBeSelected();
});
