import { execFileSync } from 'node:child_process';
import { globSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { CommandError, runCommand } from '@creator-planner/server/command';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, ROOT_DIRECTORY } from './metro.ts';

const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
const MAX_BYTECODE_BYTES = 7_500_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|benchmarks|node_modules\/react-native-web)\//;
/** Proves that the source map's paths have the form that the pattern above expects. */
const ENTRY_SOURCE = '/apps/mobile/index.ts';

function checkBundle(platform: string): void {
  const [bundleFile] = globSync(path.join(APP_DIRECTORY, `dist/_expo/static/js/${platform}/*.hbc`));
  if (!bundleFile) throw new CommandError(`The export has no bytecode for ${platform}`);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundleFile}.map`, 'utf8'));
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new CommandError(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new CommandError(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }

  const { size } = statSync(bundleFile);
  if (size > MAX_BYTECODE_BYTES) {
    throw new CommandError(
      `The ${platform} bytecode has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, no development code`);
}

await runCommand(async () => {
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', '--source-maps'], {
    cwd: APP_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  checkBundle('ios');
  checkBundle('android');
});
