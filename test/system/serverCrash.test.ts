import { expect, test } from 'vitest';

import { buildDraft, buildSlot } from '../support/builders.ts';
import { createDeployment } from '../support/deployment.ts';
import { dropResponse } from '../support/faultyNetwork.ts';
import { createSyncedDevices, listDraftBodies } from '../support/syncDevice.ts';

const drafts = Array.from({ length: 20 }, (_, index) => buildDraft({ body: `Draft ${index}` }));

async function createDeviceWithPendingWrites() {
  const deployment = await createDeployment();
  const server = await deployment.startServer();
  const account = await deployment.signIn(server);
  const [device] = await createSyncedDevices(server, account, 1);

  for (const draft of drafts) device.store.saveRecord('drafts', draft);
  device.store.saveRecord('slots', buildSlot({ draftId: drafts[0].id }));

  const restartServer = () => deployment.startServer({ PORT: new URL(server.url).port });
  return { deployment, server, account, device, restartServer };
}

/** Kills the server after the push has written its drafts, and before it writes its slot. */
async function killBeforeCommit({ deployment, server, device }) {
  await deployment.interruptSlotPush(() => device.synchronize().catch(() => {}), server.stop);
}

async function killAfterCommit({ server, device }) {
  device.network.interceptNextRequest('/v1/sync/push', (sendRequest) =>
    dropResponse(sendRequest).finally(server.stop),
  );
  await expect(device.synchronize()).rejects.toThrow();
}

test('a server killed inside the transaction stores no part of the push', async () => {
  const system = await createDeviceWithPendingWrites();

  await killBeforeCommit(system);
  await system.restartServer();

  expect(await system.account.listRecords('drafts')).toEqual([]);
});

test.each([
  ['before the commit', killBeforeCommit],
  ['after the commit, with the response lost', killAfterCommit],
])('after a server is killed %s, the retry stores each draft once', async (_name, killServer) => {
  const system = await createDeviceWithPendingWrites();
  await killServer(system);
  await system.restartServer();

  await system.device.synchronize();

  const storedDrafts = await system.account.listRecords('drafts');
  expect(listDraftBodies(storedDrafts)).toEqual(listDraftBodies(drafts));
});
