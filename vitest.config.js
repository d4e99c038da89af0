import './test/support/loadEnvironment.js';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps/server,dev,test/system}/**/*.test.ts'],
    globalSetup: 'test/support/checkDatabase.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
