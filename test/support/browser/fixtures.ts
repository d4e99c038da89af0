import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { expect, test as baseTest } from '@playwright/test';

import { insertAudits } from '../audits.ts';
import { buildProfile } from '../builders.ts';
import { startTestServer } from '../testServer.ts';
import { insertTrends } from '../trends.ts';

import { BUNDLE_DIRECTORY } from './exportPreview.ts';

// Playwright answers requests to this origin from the bundle; nothing listens on it.
const PREVIEW_ORIGIN = 'http://preview.localhost';
const EMAIL = 'you@example.com';
/** The app takes two faster taps at one position for a double tap. */
const MIN_TAP_INTERVAL_MS = 400;

function serveBundle(route) {
  const { pathname } = new URL(route.request().url());
  const file = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
  return route.fulfill({ path: path.join(BUNDLE_DIRECTORY, file) });
}

function createAppDriver(page, server) {
  let doubleTapInterval;

  const app = {
    /** Counts the presses made through this driver. */
    tapCount: 0,

    findControl: (role, name) => page.getByRole(role, { name, exact: true }),

    /** Visible text only: covered screens of the stack stay in the document. */
    findText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),

    async pressControl(role, name) {
      app.tapCount += 1;
      const control = app.findControl(role, name);
      await control.waitFor();

      // Playwright would scroll the page to a sheet that has not started to slide in.
      const sheet = page.getByRole('dialog').filter({ has: control });
      if (await sheet.isVisible()) await expect(sheet).toBeInViewport();

      await doubleTapInterval;
      await control.click();
      doubleTapInterval = setTimeout(MIN_TAP_INTERVAL_MS);
    },

    pressButton: (name) => app.pressControl('button', name),
    openTab: (name) => app.pressControl('tab', name),
    enterText: (label, text) => app.findControl('textbox', label).fill(text),

    /** Loads the app. Called again, it is a restart with the same storage. */
    async start() {
      const query = new URLSearchParams({ apiUrl: server.url, now: server.getNow().toISO() });
      await page.goto(`${PREVIEW_ORIGIN}/?${query}`);
    },

    async signIn(email = EMAIL) {
      await app.enterText('E-mail', email);
      await app.pressButton('Send me a code');
      await app.findText('Check your e-mail').waitFor();
      await app.enterText('Six-digit code', server.mailer.getLatestCode(email));
    },

    /** Stores a profile and the given records, then signs in. Returns another device's client. */
    async launch({ email = EMAIL, profile, trends, audits = [], ...records } = {}) {
      const otherDevice = await server.signIn(email);
      await otherDevice.saveRecords({ profile: [buildProfile(profile)], ...records });
      await insertAudits(server.database, otherDevice.uid, audits);
      if (trends) await insertTrends(server.database, trends);

      await app.start();
      await app.signIn(email);
      await app.findControl('tab', 'Trends').waitFor();
      app.tapCount = 0;
      return otherDevice;
    },
  };
  return app;
}

/** Gives each test a real `server` with its own database, and an `app` that drives the preview. */
export const test = baseTest.extend({
  server: async ({ context }, provideFixture) => {
    const server = await startTestServer();
    await provideFixture(server);
    await context.close();
    await server.close();
  },

  app: async ({ page, server }, provideFixture) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.route(`${PREVIEW_ORIGIN}/**`, serveBundle);

    await provideFixture(createAppDriver(page, server));

    expect(pageErrors).toEqual([]);
  },
});
