import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Bundling needs no Expo account and no request to Expo's servers. */
export const EXPO_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

interface MetroOptions {
  /** The Expo project, relative to the repository root. */
  directory: string;
  port: number;
  apiUrl: string;
}

export function startMetro({ directory, port, apiUrl }: MetroOptions): ChildProcess {
  const metro = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', String(port)], {
    cwd: path.join(ROOT_DIRECTORY, directory),
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
    // Without a terminal, Expo does not clear the screen that shows the sign-in codes.
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  metro.stdout.pipe(process.stdout);
  return metro;
}
