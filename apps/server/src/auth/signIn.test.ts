import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { buildEmail } from '../../../../test/support/builders.ts';
import { startTestServer } from '../../../../test/support/testServer.ts';

import { computeHmac } from './hashes.ts';

const server = await startTestServer();
afterAll(server.close);

function requestCode(email) {
  return server.sendRequest('POST', '/v1/auth/code', { email });
}

function submitCode(email, code) {
  return server.sendRequest('POST', '/v1/auth/session', { email, code });
}

async function receiveCode(email = buildEmail()) {
  await requestCode(email);
  const code = server.mailer.getLatestCode(email);
  return { email, code, incorrectCode: code === '000000' ? '000001' : '000000' };
}

test('a correct code creates a session', async () => {
  const { email, code } = await receiveCode();

  const response = await submitCode(email, code);

  expect(response.body).toEqual({ token: expect.any(String), uid: expect.any(String) });
});

test('an address is trimmed', async () => {
  const { email, uid } = await server.signIn();
  const { code } = await receiveCode(email);

  expect((await submitCode(` ${email} `, code)).body.uid).toBe(uid);
});

test('an address is case-insensitive', async () => {
  const { email, uid } = await server.signIn();
  const { code } = await receiveCode(email);

  expect((await submitCode(email.toUpperCase(), code)).body.uid).toBe(uid);
});

test('a code may contain spaces', async () => {
  const { email, code } = await receiveCode();

  expect((await submitCode(email, ` ${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200);
});

test('a code may start with 0', async () => {
  const { email } = await receiveCode();
  const codeHash = computeHmac(server.config.AUTH_SECRET, `${email}:001234`);
  await server.database
    .updateTable('signInCodes')
    .set({ codeHash })
    .where('email', '=', email)
    .execute();

  expect((await submitCode(email, '001234')).status).toBe(200);
});

test('a code works once', async () => {
  const { email, code } = await receiveCode();
  await submitCode(email, code);

  expect((await submitCode(email, code)).body.code).toBe('invalid_code');
});

test('a code expires after 10 minutes', async () => {
  const { email, code } = await receiveCode();

  server.advanceTime({ minutes: 10 });

  expect((await submitCode(email, code)).body.code).toBe('invalid_code');
});

test.each([
  [4, 200],
  [5, 400],
])('after %i concurrent incorrect attempts the correct code gets %i', async (count, expected) => {
  const { email, code, incorrectCode } = await receiveCode();

  await Promise.all(Array.from({ length: count }, () => submitCode(email, incorrectCode)));

  expect((await submitCode(email, code)).status).toBe(expected);
});

test.each([
  [59, 429],
  [60, 204],
])('a resend after %i seconds gets status %i', async (seconds, expected) => {
  const { email } = await receiveCode();

  server.advanceTime({ seconds });

  expect((await requestCode(email)).status).toBe(expected);
});

test('an address gets 5 codes an hour', async () => {
  const email = buildEmail();

  const statuses = [];
  for (let index = 0; index < 6; index += 1) {
    statuses.push((await requestCode(email)).status);
    server.advanceTime({ minutes: 1 });
  }

  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
});

test('an IP address gets 100 codes an hour', async () => {
  const isolatedServer = await startTestServer();
  onTestFinished(isolatedServer.close);

  const responses = await Promise.all(
    Array.from({ length: 101 }, () =>
      isolatedServer.sendRequest('POST', '/v1/auth/code', { email: buildEmail() }),
    ),
  );

  expect(responses.filter(({ status }) => status === 204)).toHaveLength(100);
});

test('the response does not reveal whether an address has an account', async () => {
  const { email } = await server.signIn();

  const known = await requestCode(email);
  const unknown = await requestCode(buildEmail());

  expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
});

test('a list of addresses is rejected', async () => {
  expect((await requestCode('a@example.com,b@example.com')).body.code).toBe('invalid_request');
});

test('a code allows no attempt before it is delivered', async () => {
  const email = buildEmail();
  let response;
  vi.spyOn(server.mailer, 'sendMail').mockImplementationOnce(async ({ subject }) => {
    response = await submitCode(email, subject.match(/\d{6}/)[0]);
  });

  await requestCode(email);

  expect(response.body.code).toBe('invalid_code');
});

test('a code is not valid for another address', async () => {
  const { code } = await receiveCode();

  expect((await submitCode(buildEmail(), code)).body.code).toBe('invalid_code');
});
