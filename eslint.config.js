import { readdirSync } from 'node:fs';

import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const SHIPPED_FILES = ['{apps,packages}/**/*.{ts,tsx}'];
const PHONE_FILES = ['{apps/mobile,packages}/**/*.{ts,tsx}'];

const MOBILE_SOURCE = 'apps/mobile/src';

function forbidMobileImports(target, sources) {
  return sources.map((source) => ({
    target: `${MOBILE_SOURCE}/${target}`,
    from: `${MOBILE_SOURCE}/${source}`,
    ...(source === 'navigation' && { except: ['./routes.ts'] }),
  }));
}

const featureNames = readdirSync(new URL(`${MOBILE_SOURCE}/features`, import.meta.url));

// entry → navigation → features → components → data, ui, services → sync → core
const IMPORT_ZONES = [
  { target: ['apps', 'packages'], from: ['dev', 'test', 'benchmarks'] },
  { target: 'packages', from: 'apps' },
  { target: 'packages/core', from: 'packages/sync' },
  { target: 'apps/server', from: ['apps/mobile', 'packages/sync'] },
  { target: 'apps/mobile', from: 'apps/server' },
  ...forbidMobileImports('App.tsx', ['adapters']),
  ...forbidMobileImports('navigation', ['adapters']),
  ...forbidMobileImports('features', ['adapters', 'navigation']),
  ...forbidMobileImports('components', ['adapters', 'navigation', 'features']),
  ...forbidMobileImports('data', ['adapters', 'navigation', 'features', 'components']),
  ...forbidMobileImports('ui', ['adapters', 'navigation', 'features', 'components', 'data']),
  ...forbidMobileImports('services', ['adapters', 'navigation', 'features', 'components', 'data']),
  ...featureNames.map((name) => ({
    target: `${MOBILE_SOURCE}/features/${name}`,
    from: `${MOBILE_SOURCE}/features`,
    except: [`./${name}`],
  })),
];

const ENVIRONMENT_BRANCHES = [
  "Identifier[name='__DEV__']",
  "Identifier[name='NODE_ENV']",
  "BinaryExpression[left.property.name='OS'][right.value='web']",
].map((selector) => ({ selector, message: 'Pass a stand-in from an entry point in dev/.' }));

const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_HERMES_PROPERTIES = [
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'supportedValuesOf' },
  { object: 'RegExp', property: 'escape' },
  { object: 'Array', property: 'fromAsync' },
  { property: 'toRelative' },
  { property: 'toRelativeCalendar' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    'screenshots',
    'test-results',
    'apps/mobile/{android,ios}',
  ]),
  expoConfig,
  {
    settings: { react: { version: '19.3' } },
    rules: {
      // tsc and the bundler check these, and they cost most of the lint time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
      // React Navigation's route types are registered by merging into a global namespace.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
      'no-restricted-syntax': ['error', ...ENVIRONMENT_BRANCHES],
    },
  },
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
      'no-restricted-properties': ['error', ...MISSING_HERMES_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        ...ENVIRONMENT_BRANCHES,
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
      ],
      'no-restricted-imports': [
        'error',
        ...[
          'lucide-react-native',
          '@fortawesome/free-brands-svg-icons',
          '@expo-google-fonts/inter',
          '@expo-google-fonts/bricolage-grotesque',
        ].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import the single icon or font: the index bundles all of them.',
        })),
      ],
    },
  },
);
