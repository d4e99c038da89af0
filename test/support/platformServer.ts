import { once } from 'node:events';
import { createServer } from 'node:http';

import { onTestFinished } from 'vitest';

/** A handler's result that leaves the request unanswered. */
export const NO_RESPONSE = new Promise(() => {});

/**
 * Starts a loopback JSON API for the current test. `handleRequest` receives
 * `{ path, query, headers }`, and returns `{ status, body }`.
 */
export async function startPlatformServer(handleRequest) {
  const requests = [];
  const server = createServer(async (incomingMessage, response) => {
    const { pathname, searchParams } = new URL(incomingMessage.url, 'http://127.0.0.1');
    const { headers } = incomingMessage;
    const request = { path: pathname, query: Object.fromEntries(searchParams), headers };
    requests.push(request);

    const { status = 200, body } = await handleRequest(request);
    response.writeHead(status, { 'content-type': 'application/json' });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}
