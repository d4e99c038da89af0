import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';

import { createHttpClient } from './httpClient.ts';

const ENTRY_PATH = path.join(import.meta.dirname, '../../apps/server/src/main.ts');

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Runs the production entry point with exactly the given environment. */
export function spawnServerProcess(environment) {
  const child = spawn(process.execPath, [ENTRY_PATH], { env: environment });

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const closeEvent = once(child, 'close');

  return { child, getOutput: () => output, waitForExitCode: async () => (await closeEvent)[0] };
}

/** Resolves when the process listens. Without `PORT` it takes a free port. */
export async function startServerProcess(environment) {
  const { child, getOutput, waitForExitCode } = spawnServerProcess({ PORT: '0', ...environment });

  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const match = getOutput().match(/listening at (http:\/\/127\.0\.0\.1:\d+)"/);
      if (match) resolve(match[1]);
    });
    child.on('close', () => reject(new Error(`Server exited before listening: ${getOutput()}`)));
  });

  return {
    ...createHttpClient(url),
    url,
    getOutput,
    /** Resolves with the exit code. */
    stop(signal = 'SIGKILL') {
      child.kill(signal);
      return waitForExitCode();
    },
  };
}
