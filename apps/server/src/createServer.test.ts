import { afterAll, expect, onTestFinished, test } from 'vitest';

import { startTestServer } from '../../../test/support/testServer.ts';

const server = await startTestServer();
afterAll(server.close);

test('the health route reports a reachable database', async () => {
  expect((await server.sendRequest('GET', '/health')).body).toEqual({ status: 'ok' });
});

test('the OpenAPI document is generated from the request schemas', async () => {
  const { paths } = (await server.sendRequest('GET', '/openapi.json')).body;

  const { schema } = paths['/v1/auth/session'].post.requestBody.content['application/json'];

  expect(schema.required).toEqual(['email', 'code']);
});

test('a database error does not reach the client', async () => {
  const brokenServer = await startTestServer();
  onTestFinished(brokenServer.close);
  const device = await brokenServer.signIn();
  await brokenServer.database.schema.dropTable('sessions').execute();

  expect(await device.pullChanges()).toEqual({
    code: 'internal',
    message: 'Internal server error',
  });
});

test.each(['/v1/sync/pull', '/v1/trends'])(
  'the response of %s must not be cached',
  async (path) => {
    const device = await server.signIn();

    const { headers } = await device.sendRequest('GET', path);

    expect(headers.get('cache-control')).toBe('no-store');
  },
);
