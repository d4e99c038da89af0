import { afterAll, expect, test } from 'vitest';

import { buildDraft, buildProfile } from '../../../../test/support/builders.ts';
import { startTestServer } from '../../../../test/support/testServer.ts';

const server = await startTestServer();
afterAll(server.close);

test('a pull returns only the changes after its cursor', async () => {
  const device = await server.signIn();
  await device.saveRecords({ drafts: [buildDraft()] });
  const { cursor } = await device.pullChanges();
  const newDraft = buildDraft();
  await device.saveRecords({ drafts: [newDraft] });

  const { changes } = await device.pullChanges(cursor);

  expect(changes.map(({ record }) => record)).toEqual([newDraft]);
});

test('a page boundary inside one version skips no record', async () => {
  const device = await server.signIn();

  await device.saveRecords({ drafts: Array.from({ length: 300 }, () => buildDraft()) });

  expect(await device.listRecords('drafts')).toHaveLength(300);
});

test('pulling during concurrent pushes misses no change', async () => {
  const device = await server.signIn();
  let completedPushCount = 0;
  for (let index = 0; index < 40; index += 1) {
    device.saveRecords({ drafts: [buildDraft()] }).finally(() => (completedPushCount += 1));
  }

  const pulledIds = new Set();
  let page = {};
  for (let isLastPull = false; !isLastPull;) {
    isLastPull = completedPushCount === 40;
    page = await device.pullChanges(page.cursor);
    for (const { id } of page.changes) pulledIds.add(id);
  }

  expect(pulledIds.size).toBe(40);
});

test('a cursor from another epoch is rejected', async () => {
  const device = await server.signIn();
  const { cursor } = await device.pullChanges();

  await server.database.deleteFrom('databaseEpoch').execute();

  expect((await device.pullChanges(cursor)).code).toBe('epoch_mismatch');
});

test("usage resets at midnight in the profile's time zone", async () => {
  const device = await server.signIn();
  await device.saveRecords({ profile: [buildProfile({ timezone: 'Asia/Tokyo' })] });

  const { usage } = await device.pullChanges();

  expect(usage).toEqual({ count: 0, resetsAt: '2027-01-12T15:00:00.000Z' });
});
