import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { expect, onTestFinished, test } from 'vitest';

import { buildDraft, buildEmail } from '../support/builders.ts';
import { createDeployment } from '../support/deployment.ts';

/** A server process whose SMTP connections pass through `relay.handleConnection`. */
async function startServerBehindRelay() {
  const deployment = await createDeployment();

  function forwardConnection(socket) {
    const upstream = connect(Number(new URL(deployment.smtpServer.url).port), '127.0.0.1');
    pipeline(socket, upstream, socket, () => {});
  }
  const relay = { handleConnection: forwardConnection, forwardConnection };
  const listener = createServer((socket) => relay.handleConnection(socket));
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => listener.close());

  const SMTP_URL = `smtp://127.0.0.1:${listener.address().port}`;
  const server = await deployment.startServer({ SMTP_URL });
  const requestCode = (email) => server.sendRequest('POST', '/v1/auth/code', { email });
  return { deployment, server, relay, requestCode };
}

const closeConnection = (socket) => socket.destroy();
const ignoreConnection = (socket) => socket.resume();

test.each([
  ['closes the connection', closeConnection],
  ['never answers', ignoreConnection],
])('sign-in is unavailable while the SMTP server %s', async (_name, handleConnection) => {
  const { relay, requestCode } = await startServerBehindRelay();

  relay.handleConnection = handleConnection;

  expect((await requestCode(buildEmail())).body.code).toBe('unavailable');
});

test('retries during an outage do not use up the codes of an address', async () => {
  const { relay, requestCode } = await startServerBehindRelay();
  const email = buildEmail();
  relay.handleConnection = closeConnection;
  for (let index = 0; index < 6; index += 1) await requestCode(email);

  relay.handleConnection = relay.forwardConnection;

  expect((await requestCode(email)).status).toBe(204);
});

test('an existing session keeps syncing during an outage', async () => {
  const { deployment, server, relay, requestCode } = await startServerBehindRelay();
  const account = await deployment.signIn(server);
  relay.handleConnection = closeConnection;
  await requestCode(account.email);

  await account.saveRecords({ drafts: [buildDraft()] });

  expect(await account.listRecords('drafts')).toHaveLength(1);
});
