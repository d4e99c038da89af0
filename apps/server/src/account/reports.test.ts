import { afterAll, expect, test } from 'vitest';

import { buildReport } from '../../../../test/support/accountData.ts';
import { TEST_NOW } from '../../../../test/support/testClock.ts';
import { startTestServer } from '../../../../test/support/testServer.ts';

const server = await startTestServer();
afterAll(server.close);

function sendReport(account, overrides) {
  return account.sendRequest('POST', '/v1/reports', buildReport(overrides));
}

function selectReports({ uid }) {
  return server.database.selectFrom('reports').selectAll().where('userId', '=', uid).execute();
}

test('a report is stored with its time', async () => {
  const account = await server.signIn();

  await sendReport(account);

  expect(await selectReports(account)).toMatchObject([{ ...buildReport(), createdAt: TEST_NOW }]);
});

test('a report of 50,000 three-byte characters is accepted', async () => {
  const account = await server.signIn();

  expect((await sendReport(account, { content: '語'.repeat(50_000) })).status).toBe(204);
});

test.each([
  ['no content', { content: '' }],
  ['50,001 characters', { content: 'a'.repeat(50_001) }],
  ['U+0000', { content: 'a\0' }],
  ['an unknown reason', { reason: 'boring' }],
  ['an unknown task', { task: 'translate' }],
])('a report with %s is rejected', async (_name, overrides) => {
  const account = await server.signIn();

  expect((await sendReport(account, overrides)).body.code).toBe('invalid_request');
});

test('an account can send 50 reports a day', async () => {
  const account = await server.signIn();

  await Promise.all(Array.from({ length: 60 }, () => sendReport(account)));

  expect(await selectReports(account)).toHaveLength(50);
});
