import { networkInterfaces } from 'node:os';

import { runCommand } from '@creator-planner/server/command';

import { startMetro } from './metro.ts';
import { startDevelopmentServer } from './server/startDevelopmentServer.ts';

const PHONE_METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

/** The address at which a phone on the same network reaches this computer. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

await runCommand(async () => {
  const { server, port, generatorName } = await startDevelopmentServer();

  const localApiUrl = `http://localhost:${port}`;
  const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL || `http://${getLanAddress()}:${port}`;
  const bundlers = [
    startMetro({ directory: 'apps/mobile', port: PHONE_METRO_PORT, apiUrl: phoneApiUrl }),
    startMetro({ directory: 'dev/preview', port: PREVIEW_PORT, apiUrl: localApiUrl }),
  ];

  function stopAll(): void {
    for (const bundler of bundlers) bundler.kill();
    server.server.closeAllConnections();
    void server.close();
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopAll);
  for (const bundler of bundlers) bundler.on('exit', stopAll);

  console.log(`
  Browser preview  http://localhost:${PREVIEW_PORT}
  Phone (Metro)    http://${getLanAddress()}:${PHONE_METRO_PORT}
  API              ${localApiUrl} (from a phone: ${phoneApiUrl})
  Generator        ${generatorName}

  Sign-in codes are printed here. Ctrl-C stops everything.
`);
});
