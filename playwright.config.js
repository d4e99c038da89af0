import './test/support/loadEnvironment.js';

import { defineConfig } from '@playwright/test';

import { findChromium } from './test/support/browser/findChromium.ts';

export default defineConfig({
  globalSetup: ['./test/support/checkDatabase.ts', './test/support/browser/exportPreview.ts'],
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 393, height: 852 },
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      // A phone has no same-origin policy, so the server under test sends no CORS headers.
      args: ['--disable-web-security', '--disable-quic', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
