import { once } from 'node:events';
import http from 'node:http';

import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { buildEmail } from '../support/builders.ts';
import { startTestServer } from '../support/testServer.ts';

const KIB = 1024;

describe('body limits', async () => {
  const BODY_LIMITS = {
    '/v1/auth/code': 4 * KIB,
    '/v1/auth/session': 4 * KIB,
    '/v1/generations': 256 * KIB,
    '/v1/reports': 512 * KIB,
    '/v1/sync/push': 3072 * KIB,
  };
  const server = await startTestServer();
  afterAll(server.close);

  test('every POST route of the OpenAPI document is listed', async () => {
    const { paths } = (await server.sendRequest('GET', '/openapi.json')).body;

    const postPaths = Object.keys(paths).filter((path) => paths[path].post);

    expect(postPaths.sort()).toEqual(Object.keys(BODY_LIMITS));
  });

  test.each([...Object.entries(BODY_LIMITS), ['/delete-account', 4 * KIB]])(
    '%s refuses a body of more than %i bytes before it is sent',
    async (path, limit) => {
      const { token } = await server.signIn();
      const headers = {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        'content-length': limit + 1,
      };
      const request = http.request(server.url + path, { method: 'POST', headers });
      onTestFinished(() => request.destroy());

      request.flushHeaders();

      const [response] = await once(request, 'response');
      expect(response.statusCode).toBe(413);
    },
  );
});

describe('the limit of 100 code requests per IP address', () => {
  const TRUSTED_LOOPBACK = { TRUSTED_PROXIES: '127.0.0.0/8' };

  /** Uses up the limit with one X-Forwarded-For value, and returns the status for a second one. */
  async function getStatusAfterLimit(environment, firstValue, secondValue) {
    const server = await startTestServer({ environment });
    onTestFinished(server.close);
    const requestCode = (value) =>
      server.sendRequest(
        'POST',
        '/v1/auth/code',
        { email: buildEmail() },
        { 'x-forwarded-for': value },
      );

    await Promise.all(Array.from({ length: 100 }, () => requestCode(firstValue)));
    return (await requestCode(secondValue)).status;
  }

  test('clients behind a trusted proxy are counted separately', async () => {
    expect(await getStatusAfterLimit(TRUSTED_LOOPBACK, '192.0.2.1', '192.0.2.2')).toBe(204);
  });

  test.each([
    ['without TRUSTED_PROXIES', {}],
    ['from an address outside TRUSTED_PROXIES', { TRUSTED_PROXIES: '198.51.100.0/24' }],
  ])('X-Forwarded-For is ignored %s', async (_name, environment) => {
    expect(await getStatusAfterLimit(environment, '192.0.2.1', '192.0.2.2')).toBe(429);
  });

  test("a value that the client puts before the proxy's is ignored", async () => {
    expect(await getStatusAfterLimit(TRUSTED_LOOPBACK, '192.0.2.1', '192.0.2.2, 192.0.2.1')).toBe(
      429,
    );
  });

  test('the addresses of one IPv6 /64 share a counter', async () => {
    expect(await getStatusAfterLimit(TRUSTED_LOOPBACK, '2001:db8::1', '2001:db8::a:2')).toBe(429);
  });
});
