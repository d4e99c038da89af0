import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../../../test/support/testServer.ts';

const server = await startTestServer();
afterAll(server.close);

async function getPullStatus(client) {
  return (await client.sendRequest('GET', '/v1/sync/pull')).status;
}

test('a request without a token is unauthorized', async () => {
  expect(await getPullStatus(server)).toBe(401);
});

test('a session expires after 30 days without use', async () => {
  const device = await server.signIn();

  server.advanceTime({ days: 30 });

  expect(await getPullStatus(device)).toBe(401);
});

test('using a session extends it', async () => {
  const device = await server.signIn();
  server.advanceTime({ days: 29 });
  await device.pullChanges();

  server.advanceTime({ days: 29 });

  expect(await getPullStatus(device)).toBe(200);
});

test('signing out revokes the token', async () => {
  const device = await server.signIn();

  await device.sendRequest('DELETE', '/v1/auth/session');

  expect(await getPullStatus(device)).toBe(401);
});

test("signing out keeps the account's other sessions", async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.email);

  await phone.sendRequest('DELETE', '/v1/auth/session');

  expect(await getPullStatus(tablet)).toBe(200);
});

test('the 51st session of an account ends the least recently used one', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.email);
  server.advanceTime({ hours: 1 });
  await phone.pullChanges();

  for (let index = 0; index < 49; index += 1) await server.signIn(phone.email);

  expect([await getPullStatus(phone), await getPullStatus(tablet)]).toEqual([200, 401]);
});
