import { afterAll, describe, expect, test, vi } from 'vitest';

import { buildDraft } from '../../../../test/support/builders.ts';
import { StorageError } from '../../../../test/support/failingStorage.ts';
import { createSyncedDevices, listDraftBodies } from '../../../../test/support/syncDevice.ts';
import { startTestServer } from '../../../../test/support/testServer.ts';

const server = await startTestServer();
afterAll(server.close);

async function createDevice() {
  const account = await server.signIn();
  const [device] = await createSyncedDevices(server, account, 1);
  return { account, device };
}

describe('storage fails during a pull of three records', () => {
  async function failPull(writeCount) {
    const { account, device } = await createDevice();
    await account.saveRecords({ drafts: [buildDraft(), buildDraft(), buildDraft()] });
    device.storage.failAfterWrites(writeCount);
    await expect(device.synchronize()).rejects.toThrow(StorageError);
    device.storage.stopFailing();
    return device;
  }

  test.each([0, 1, 2, 3])('a restart after %i writes misses no record', async (writeCount) => {
    const device = await failPull(writeCount);

    device.restart();
    await device.synchronize();

    expect(device.store.listRecords('drafts')).toHaveLength(3);
  });

  test('the retry persists the records before it advances the cursor', async () => {
    const device = await failPull(1);

    await device.synchronize();
    device.restart();

    expect(device.store.listRecords('drafts')).toHaveLength(3);
  });
});

describe('storage fails during an edit', () => {
  async function failEdit() {
    const { account, device } = await createDevice();
    device.storage.failAfterWrites(0);
    device.store.saveRecord('drafts', buildDraft({ body: 'First' }));
    return { account, device };
  }

  test('the error is reported', async () => {
    const { device } = await failEdit();

    expect(device.storageErrors).toEqual([expect.any(StorageError)]);
  });

  test('the edit still reaches the server', async () => {
    const { account, device } = await failEdit();

    await expect(device.synchronize()).rejects.toThrow(StorageError);

    expect(listDraftBodies(await account.listRecords('drafts'))).toEqual(['First']);
  });

  test('the next successful write persists the edit too', async () => {
    const { device } = await failEdit();
    device.storage.stopFailing();

    device.store.saveRecord('drafts', buildDraft({ body: 'Second' }));
    device.restart();

    expect(listDraftBodies(device.store.listRecords('drafts'))).toEqual(['First', 'Second']);
  });
});

test('a pull of several pages ends although storage discards writes, as after sign-out', async () => {
  const { account, device } = await createDevice();
  await account.saveRecords({ drafts: Array.from({ length: 251 }, () => buildDraft()) });
  vi.spyOn(device.storage, 'set').mockReturnValue();
  const pullChanges = vi.spyOn(device.api, 'pullChanges');

  await device.synchronize();

  expect(pullChanges).toHaveBeenCalledTimes(2);
});
