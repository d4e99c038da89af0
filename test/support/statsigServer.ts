import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

/** With the query parameter `se`, the SDK sends the body as reversed Base64. */
function decodeBody(body, url) {
  return JSON.parse(url.searchParams.has('se') ? atob([...body].reverse().join('')) : body);
}

function buildInitializeResponse(gates) {
  const gateEntries = Object.entries(gates).map(([name, value]) => [
    name,
    { name, value, rule_id: 'default', secondary_exposures: [] },
  ]);
  return {
    has_updates: true,
    time: Date.now(),
    hash_used: 'none',
    feature_gates: Object.fromEntries(gateEntries),
    dynamic_configs: {},
    layer_configs: {},
  };
}

/** A loopback server for the Statsig client's gate, event and exception requests. */
export async function startStatsigServer() {
  const statsig = {
    requests: [],
    gates: {},
    isReachable: true,
    /** The status of `/v1/rgstr`. After a 400 the SDK sends an exception report. */
    eventStatusCode: 202,
    listEvents: () => statsig.requests.flatMap(({ body }) => body.events ?? []),
    listPaths: () => statsig.requests.map(({ path }) => path),
  };

  const server = createServer(async (request, response) => {
    if (!statsig.isReachable) return request.socket.destroy();

    const url = new URL(request.url, 'http://127.0.0.1');
    const body = decodeBody(await readText(request), url);
    statsig.requests.push({
      path: url.pathname,
      query: url.search,
      headers: request.headers,
      body,
    });

    if (url.pathname === '/v1/rgstr') response.statusCode = statsig.eventStatusCode;
    const isGateRequest = url.pathname === '/v1/initialize';
    response.end(JSON.stringify(isGateRequest ? buildInitializeResponse(statsig.gates) : {}));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const api = `http://127.0.0.1:${server.address().port}/v1`;
  return Object.assign(statsig, {
    networkConfig: { api, sdkExceptionUrl: `${api}/sdk_exception` },
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  });
}
