import { expect, test } from 'vitest';

import { buildEmail, buildProfile } from '../support/builders.ts';
import { createDeployment } from '../support/deployment.ts';
import { requestGeneration } from '../support/generationClient.ts';
import { createHttpClient } from '../support/httpClient.ts';

/** Both processes start at once on an empty database, so they also migrate concurrently. */
async function startTwoServers() {
  const deployment = await createDeployment();
  const servers = await Promise.all([deployment.startServer(), deployment.startServer()]);

  /** Sends concurrent requests that alternate between the processes. */
  function sendRequests(requestCount, sendRequest) {
    return Promise.all(
      Array.from({ length: requestCount }, (_, index) => sendRequest(servers[index % 2])),
    );
  }
  return { deployment, servers, sendRequests };
}

function countValues(values) {
  const counts = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}

async function submitCode(server, credentials) {
  return (await server.sendRequest('POST', '/v1/auth/session', credentials)).status;
}

/** The processes read the real clock, so the quota's day must not end during the test. */
function getZoneFarFromMidnight() {
  const hour = new Date().getUTCHours();
  return hour >= 6 && hour < 18 ? 'UTC' : 'Etc/GMT-12';
}

test('of 200 concurrent generations exactly 50 reach the model', async () => {
  const { deployment, servers, sendRequests } = await startTwoServers();
  const account = await deployment.signIn(servers[0]);
  await account.saveRecords({ profile: [buildProfile({ timezone: getZoneFarFromMidnight() })] });

  const events = await sendRequests(200, (server) => requestGeneration(server, account));

  const outcomes = events.map((event) => event.code ?? event.type);
  expect(countValues(outcomes)).toEqual({ result: 50, limit_reached: 150 });
  expect(deployment.model.requests).toHaveLength(50);
});

test('concurrent submissions of one code yield one session', async () => {
  const { deployment, servers, sendRequests } = await startTwoServers();
  const credentials = await deployment.receiveCode(servers[0]);

  const statuses = await sendRequests(20, (server) => submitCode(server, credentials));

  expect(countValues(statuses)).toEqual({ 200: 1, 400: 19 });
});

test('concurrent attempts at a code stop at 5', async () => {
  const { deployment, servers, sendRequests } = await startTwoServers();
  const { email, code } = await deployment.receiveCode(servers[0]);
  const incorrectCode = code === '000000' ? '000001' : '000000';

  await sendRequests(50, (server) => submitCode(server, { email, code: incorrectCode }));

  const rows = await deployment.database.selectFrom('signInCodes').select('attemptCount').execute();
  expect(rows).toEqual([{ attemptCount: 5 }]);
  expect(await submitCode(servers[1], { email, code })).toBe(400);
});

test('concurrent code requests for one address send one message', async () => {
  const { deployment, sendRequests } = await startTwoServers();
  const email = buildEmail();

  await sendRequests(20, (server) => server.sendRequest('POST', '/v1/auth/code', { email }));

  expect(deployment.smtpServer.messages).toHaveLength(1);
});

test('a session revoked in one process is rejected by the other', async () => {
  const { deployment, servers } = await startTwoServers();
  const account = await deployment.signIn(servers[0]);
  const otherClient = createHttpClient(servers[1].url, account.token);
  await otherClient.pullChanges();

  await account.sendRequest('DELETE', '/v1/auth/session');

  expect((await otherClient.pullChanges()).code).toBe('unauthorized');
});
