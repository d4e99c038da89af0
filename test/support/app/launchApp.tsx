import { act, cleanup, render, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '../../../apps/mobile/src/App.tsx';
import { writeStoredSession } from '../../../apps/mobile/src/data/session/storedSession.ts';
import { buildProfile } from '../builders.ts';
import { createHttpClient } from '../httpClient.ts';

import { createFakePhone } from './fakePhone.tsx';
import { findTab } from './interactions.ts';
import {
  closeServer,
  server,
  startServer,
  startServerProcess,
  stopServerProcess,
} from './remoteServer.ts';

const appStateListeners = new Set();

beforeAll(startServerProcess);
afterAll(stopServerProcess);

beforeEach(async () => {
  // Responses of the real server arrive at any time, so state also changes outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  await startServer();
});

afterEach(async () => {
  await cleanup();
  await closeServer();
});

export function createPhone() {
  return createFakePhone(server.url);
}

/** Renders the real `<App>` on `phone`. A running app is ended first, as in a restart. */
export async function startApp(phone) {
  await cleanup();
  await render(<App services={phone.services} />);
}

/** Sets the app state to `active` or `background`. */
export async function setAppState(state) {
  await act(() => appStateListeners.forEach((listener) => listener(state)));
}

/**
 * Stores a profile and the given records on the server, starts the app signed in, and waits for its
 * first sync. `otherDevice` reads and writes the same account through the API.
 */
export async function launchApp({
  phone = createPhone(),
  profile,
  trends,
  audits,
  ...records
} = {}) {
  const { uid, email, token } = await server.signIn();
  const otherDevice = createHttpClient(server.url, (await server.signIn(email)).token);
  await otherDevice.saveRecords({ profile: [buildProfile(profile)], ...records });
  if (audits) await server.insertAudits(uid, audits);
  if (trends) await server.insertTrends(trends);

  writeStoredSession(phone.services, { userId: uid, email, token });
  await startApp(phone);
  await findTab('Trends');
  await waitFor(() => expect(phone.requests).toContain('GET /v1/trends'));

  return { phone, services: phone.services, otherDevice, userId: uid, email };
}
