import { afterAll, expect, test } from 'vitest';

import { buildDraft, buildProfile, buildTrend } from '../support/builders.ts';
import { createDeployment } from '../support/deployment.ts';
import { startPostgresCluster } from '../support/postgresCluster.ts';
import { createSyncedDevices, listDraftBodies, synchronizeDevices } from '../support/syncDevice.ts';
import { insertTrends } from '../support/trends.ts';

const cluster = await startPostgresCluster();
afterAll(cluster.close);

async function createTwoDevices() {
  const deployment = await createDeployment(cluster.databaseUrl);
  const server = await deployment.startServer();
  const account = await deployment.signIn(server);
  const [phone, tablet] = await createSyncedDevices(server, account, 2);
  return { deployment, account, phone, tablet };
}

/** A null body deletes the draft. */
async function writeDrafts(device, bodiesById) {
  for (const [id, body] of Object.entries(bodiesById)) {
    if (body === null) device.store.deleteRecord('drafts', id);
    else device.store.saveRecord('drafts', buildDraft({ id, body }));
  }
  await device.synchronize();
}

test.each(['phone', 'tablet'])(
  'the %s pushes the changes that the backup lacks',
  async (deviceName) => {
    const { account, ...devices } = await createTwoDevices();
    await writeDrafts(devices.phone, { first: 'Unchanged', second: 'Outdated', third: 'Deleted' });
    await cluster.createBackup();
    await writeDrafts(devices.phone, { second: 'Edited', third: null, fourth: 'Created' });
    await devices.tablet.synchronize();

    await cluster.restoreBackup();
    await devices[deviceName].synchronize();

    const drafts = await account.listRecords('drafts');
    expect(listDraftBodies(drafts)).toEqual(['Created', 'Edited', 'Unchanged']);
  },
);

test('a restore is detected after the versions have caught up with the cursor', async () => {
  const { phone, tablet } = await createTwoDevices();
  await cluster.createBackup();
  await writeDrafts(phone, { first: 'Before the restore' });

  await cluster.restoreBackup();
  await writeDrafts(tablet, { second: 'After the restore' });
  await synchronizeDevices([phone, tablet]);

  const drafts = tablet.store.listRecords('drafts');
  expect(listDraftBodies(drafts)).toEqual(['After the restore', 'Before the restore']);
});

test('two restores of one backup have different epochs', async () => {
  const { account } = await createTwoDevices();
  await cluster.createBackup();
  await cluster.restoreBackup();
  const { cursor } = await account.pullChanges();

  await cluster.restoreBackup();

  expect((await account.pullChanges(cursor)).code).toBe('epoch_mismatch');
});

test('a restored database serves its trends', async () => {
  const { deployment, account } = await createTwoDevices();
  await account.saveRecords({ profile: [buildProfile()] });
  await insertTrends(deployment.database, [buildTrend({ tags: ['fitness'] })]);
  await cluster.createBackup();

  await cluster.restoreBackup();

  const { body } = await account.sendRequest('GET', '/v1/trends');
  expect(body.trends).toMatchObject([{ matchedTags: ['fitness'] }]);
});
