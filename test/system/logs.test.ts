import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { buildReport, populateAccount, PRIVATE_WORD } from '../support/accountData.ts';
import { createDeployment } from '../support/deployment.ts';
import { buildGenerationRequest, requestGeneration } from '../support/generationClient.ts';

const CLIENT_IP_ADDRESS = '192.0.2.77';

async function sendInvalidRequests(server, account) {
  await account.sendRequest('GET', `/${PRIVATE_WORD}?email=${account.email}`);
  await account.pullChanges(PRIVATE_WORD);
  await fetch(`${server.url}/v1/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': CLIENT_IP_ADDRESS },
    body: `{"email":"${account.email}",${PRIVATE_WORD}`,
  });
}

/** The errors of the model and of PostgreSQL quote the text that caused them. */
async function causeServiceFailures({ model, database, smtpServer }, server, account) {
  for (const reply of [{ output: PRIVATE_WORD }, { httpError: { status: 400, type: 'error' } }]) {
    model.setReplies(reply);
    await requestGeneration(server, account, buildGenerationRequest({ topic: PRIVATE_WORD }));
  }

  await sql`alter table reports add check (content::integer > 0) not valid`.execute(database);
  await account.sendRequest(
    'POST',
    '/v1/reports',
    buildReport({ content: `\n    at ${PRIVATE_WORD}` }),
  );

  await smtpServer.close();
  await fetch(`${server.url}/delete-account`, {
    method: 'POST',
    body: new URLSearchParams({ step: 'email', email: account.email }),
  });
}

async function recordLog() {
  const deployment = await createDeployment();
  const server = await deployment.startServer({ TRUSTED_PROXIES: '127.0.0.1' });
  const account = await deployment.signIn(server);

  await populateAccount(server, account);
  await account.pullChanges();
  await sendInvalidRequests(server, account);
  await causeServiceFailures(deployment, server, account);

  await server.stop('SIGTERM');
  return { log: server.getOutput(), account, environment: deployment.environment };
}

test("the log holds no code, token, key, address or creator's text", async () => {
  const { log, account, environment } = await recordLog();

  const secrets = [
    account.token,
    account.email,
    account.uid,
    CLIENT_IP_ADDRESS,
    PRIVATE_WORD,
    environment.AUTH_SECRET,
    environment.AI_API_KEY,
  ];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  // Six digits can also occur by chance in a timestamp, a duration or a process id.
  expect(log).not.toMatch(new RegExp(`(?<![\\d.]|"pid":)${account.code}(?!\\d)`));
});

test('the log identifies each failed request by its error code and stack', async () => {
  const { log } = await recordLog();

  const entries = log
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

  const stack = expect.stringMatching(/^ {4}at /);
  expect(entries.filter(({ msg }) => msg === 'request failed')).toMatchObject([
    { err: { code: '22P02', stack } },
    { err: { code: 'ESOCKET', stack } },
  ]);
});
