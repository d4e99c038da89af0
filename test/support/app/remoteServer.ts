import { fork } from 'node:child_process';
import { once } from 'node:events';

let serverProcess;
let lastCallId = 0;
const pendingCalls = new Map();

function bindMethod(method) {
  return (...parameters) =>
    new Promise((resolve, reject) => {
      lastCallId += 1;
      pendingCalls.set(lastCallId, { resolve, reject });
      serverProcess.send({ id: lastCallId, method, parameters });
    });
}

/** The real server, in a child process. Each test gets a new one with its own database. */
export const server = {
  url: '',
  signIn: bindMethod('signIn'),
  getLatestCode: bindMethod('getLatestCode'),
  advanceTime: bindMethod('advanceTime'),
  insertTrends: bindMethod('insertTrends'),
  insertAudits: bindMethod('insertAudits'),
  /** Takes SQL and its values. Returns the rows with camelCase keys. */
  queryDatabase: bindMethod('queryDatabase'),
  listGeneratorCalls: bindMethod('listGeneratorCalls'),
  failNextGeneration: bindMethod('failNextGeneration'),
  pauseNextGeneration: bindMethod('pauseNextGeneration'),
  resumeGeneration: bindMethod('resumeGeneration'),
};

export function startServerProcess() {
  serverProcess = fork(require.resolve('./serverProcess.ts'), { execArgv: [] });
  serverProcess.on('message', ({ id, result, error }) => {
    const { resolve, reject } = pendingCalls.get(id);
    if (error) reject(new Error(error));
    else resolve(result);
  });
}

export async function stopServerProcess() {
  serverProcess.kill();
  await once(serverProcess, 'exit');
}

export async function startServer() {
  server.url = await bindMethod('start')();
}

export async function closeServer() {
  await bindMethod('close')();
}
