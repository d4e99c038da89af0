import { expect, onTestFinished, test } from 'vitest';

import { startSmtpServer } from '../../../../test/support/smtpServer.ts';
import { startTestServer } from '../../../../test/support/testServer.ts';

import { createSmtpMailer } from './mailer.ts';

const email = 'creator@example.com';

async function startServers() {
  const smtpServer = await startSmtpServer();
  const mailer = createSmtpMailer({ SMTP_URL: smtpServer.url, MAIL_FROM: 'app@example.com' });
  const server = await startTestServer({ mailer });
  onTestFinished(() => Promise.all([server.close(), smtpServer.close()]));

  const requestCode = () => server.sendRequest('POST', '/v1/auth/code', { email });
  return { server, smtpServer, requestCode };
}

test('a code delivered by SMTP creates a session', async () => {
  const { server, smtpServer, requestCode } = await startServers();
  await requestCode();

  const code = smtpServer.getLatestCode(email);

  expect((await server.sendRequest('POST', '/v1/auth/session', { email, code })).status).toBe(200);
});

test('the message has a text part and an HTML part', async () => {
  const { smtpServer, requestCode } = await startServers();

  await requestCode();

  expect(smtpServer.messages[0].source).toMatch(/text\/plain[\s\S]+text\/html/);
});

test('sign-in is unavailable while SMTP is down', async () => {
  const { smtpServer, requestCode } = await startServers();
  await smtpServer.close();

  expect((await requestCode()).body.code).toBe('unavailable');
});

test('a failed delivery does not start the resend delay', async () => {
  const { smtpServer, requestCode } = await startServers();
  await smtpServer.close();
  await requestCode();

  expect((await requestCode()).body.code).toBe('unavailable');
});
