import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

import { findAccountRows, populateAccount } from '../../../../test/support/accountData.ts';
import { buildDraft } from '../../../../test/support/builders.ts';
import { createSyncedDevices } from '../../../../test/support/syncDevice.ts';
import { startTestServer } from '../../../../test/support/testServer.ts';

const server = await startTestServer();
afterAll(server.close);

async function createPopulatedAccount() {
  const account = await server.signIn();
  await populateAccount(server, account);
  await server.sendRequest('POST', '/v1/auth/code', { email: account.email });
  return account;
}

test('the populated account has a row in every table with a user id or an address', async () => {
  const { rows } = await sql`
    select distinct table_name from information_schema.columns join pg_tables on tablename = table_name
    where schemaname = 'public' and column_name in ('user_id', 'email')
  `.execute(server.database);

  const rowsByTable = await findAccountRows(server.database, await createPopulatedAccount());

  expect(Object.keys(rowsByTable).sort()).toEqual(rows.map((row) => row.tableName).sort());
});

test('no table holds a row of a deleted account', async () => {
  const account = await createPopulatedAccount();

  await account.sendRequest('DELETE', '/v1/account');

  expect(await findAccountRows(server.database, account)).toEqual({});
});

test("another device's queued writes reach neither the deleted account nor a new one", async () => {
  const account = await createPopulatedAccount();
  const [tablet] = await createSyncedDevices(server, await server.signIn(account.email), 1);
  tablet.store.saveRecord('drafts', buildDraft());
  await account.sendRequest('DELETE', '/v1/account');
  const newAccount = await server.signIn(account.email);

  await expect(tablet.synchronize()).rejects.toMatchObject({ code: 'unauthorized' });

  expect((await newAccount.pullChanges()).changes).toEqual([]);
});

test('a new account of the address has a new uid, so a device opens a new cache', async () => {
  const account = await server.signIn();

  await account.sendRequest('DELETE', '/v1/account');

  expect((await server.signIn(account.email)).uid).not.toBe(account.uid);
});

test('pushes that run during the deletion leave no row', async () => {
  const account = await server.signIn();
  const startPushes = () =>
    Array.from({ length: 10 }, () => account.saveRecords({ drafts: [buildDraft()] }));

  await Promise.allSettled([
    ...startPushes(),
    account.sendRequest('DELETE', '/v1/account'),
    ...startPushes(),
  ]);

  expect(await findAccountRows(server.database, account)).toEqual({});
});
