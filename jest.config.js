import './test/support/loadEnvironment.js';

import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

// jest-expo otherwise replaces `fetch` with a stub, and these tests call a real server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// jest-expo 59 warns unless React Native's preset has this pattern, although it then replaces it.
// Remove this when jest-expo accepts the pattern of React Native 0.89.
require('@react-native/jest-preset').transformIgnorePatterns = [
  'node_modules/(?!((jest-)?react-native|@react-native(-community)?)/)',
];

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'lucide-react-native',
  'eventsource-parser',
];

function createProject(platform) {
  const { watchPlugins, passWithNoTests, maxWorkers, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );

  return {
    ...preset,
    roots: ['<rootDir>/apps/mobile/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/{apps/mobile,test/acceptance}/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: platform === 'android' ? [] : ['\\.android\\.test\\.'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: [...preset.setupFilesAfterEnv, '<rootDir>/test/support/app/setup.ts'],
  };
}

export default {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  // The default of 500 ms is too short for a worker with a large heap on a busy machine.
  workerGracefulExitTimeout: 10_000,
};
