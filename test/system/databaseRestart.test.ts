import { afterAll, expect, test } from 'vitest';

import { buildDraft } from '../support/builders.ts';
import { createDeployment, waitUntil } from '../support/deployment.ts';
import { startPostgresCluster } from '../support/postgresCluster.ts';
import { createSyncedDevices, listDraftBodies, synchronizeDevices } from '../support/syncDevice.ts';

const cluster = await startPostgresCluster();
afterAll(cluster.close);

/** Each device saves and syncs drafts without pause during `operation`. Returns those drafts. */
async function runUnderLoad(devices, operation) {
  const drafts = [];
  const runCounts = { succeeded: 0, failed: 0 };
  let isRunning = true;

  async function writeDrafts(device) {
    while (isRunning) {
      drafts.push(buildDraft({ body: `Draft ${drafts.length}` }));
      device.store.saveRecord('drafts', drafts.at(-1));
      await device.synchronize().then(
        () => (runCounts.succeeded += 1),
        () => (runCounts.failed += 1),
      );
    }
  }

  await Promise.all([
    ...devices.map(writeDrafts),
    operation(runCounts).finally(() => (isRunning = false)),
  ]);
  return drafts;
}

test.each([
  ['a restart', 'fast'],
  ['a crash', 'immediate'],
])('%s of PostgreSQL under load neither loses nor duplicates a draft', async (_name, stopMode) => {
  const deployment = await createDeployment(cluster.databaseUrl);
  const server = await deployment.startServer();
  const account = await deployment.signIn(server);
  const devices = await createSyncedDevices(server, account, 6);

  const drafts = await runUnderLoad(devices, async (runCounts) => {
    await waitUntil(() => runCounts.succeeded >= 30);
    await cluster.stop(stopMode);
    await waitUntil(() => runCounts.failed >= devices.length);
    runCounts.succeeded = 0;
    await cluster.start();
    await waitUntil(() => runCounts.succeeded >= 30);
  });
  await synchronizeDevices(devices);

  for (const source of [account, ...devices.map(({ store }) => store)]) {
    expect(listDraftBodies(await source.listRecords('drafts'))).toEqual(listDraftBodies(drafts));
  }
});

test('the health route follows the availability of PostgreSQL', async () => {
  const deployment = await createDeployment(cluster.databaseUrl);
  const server = await deployment.startServer();

  await cluster.stop('fast');
  const duringOutage = await server.sendRequest('GET', '/health');
  await cluster.start();
  const afterOutage = await server.sendRequest('GET', '/health');

  expect([duringOutage.status, afterOutage.status]).toEqual([503, 200]);
});

test.each([
  ['a restart keeps', 'fast', undefined],
  ['crash recovery changes', 'immediate', 'epoch_mismatch'],
])('%s the epoch', async (_name, stopMode, expectedErrorCode) => {
  const deployment = await createDeployment(cluster.databaseUrl);
  const account = await deployment.signIn(await deployment.startServer());
  const { cursor } = await account.pullChanges();

  await cluster.stop(stopMode);
  await cluster.start();

  expect((await account.pullChanges(cursor)).code).toBe(expectedErrorCode);
});
