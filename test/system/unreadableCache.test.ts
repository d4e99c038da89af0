import { CURSOR_KEY, getEntryKey } from '@creator-planner/sync/storage/storageKeys';
import { afterAll, describe, expect, test } from 'vitest';

import { buildDraft } from '../support/builders.ts';
import { createSyncedDevices, listDraftBodies } from '../support/syncDevice.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
afterAll(server.close);

const drafts = [buildDraft({ body: 'First' }), buildDraft({ body: 'Second' })];
const entryKey = getEntryKey({ collection: 'drafts', id: drafts[0].id });

async function restartWithStoredValues(values) {
  const account = await server.signIn();
  await account.saveRecords({ drafts });
  const [device] = await createSyncedDevices(server, account, 1);

  for (const [key, value] of Object.entries(values)) device.storage.set(key, value);
  device.restart();
  return device;
}

describe.each(['{"collection":"dra', 'null', '{}', ''])('a record stored as "%s"', (value) => {
  test('does not prevent the other records from loading', async () => {
    const { store } = await restartWithStoredValues({ [entryKey]: value });

    expect(listDraftBodies(store.listRecords('drafts'))).toEqual(['Second']);
  });

  test('is restored by the next pull', async () => {
    const device = await restartWithStoredValues({ [entryKey]: value });

    await device.synchronize();

    expect(listDraftBodies(device.store.listRecords('drafts'))).toEqual(['First', 'Second']);
  });

  test('is kept under another key', async () => {
    const { storage } = await restartWithStoredValues({ [entryKey]: value });

    expect(storage.getString(`unreadable/${entryKey}`)).toBe(value);
  });
});

test('an unreadable cursor causes a full sync', async () => {
  const device = await restartWithStoredValues({ [entryKey]: '', [CURSOR_KEY]: '\uFFFD' });

  await device.synchronize();

  expect(listDraftBodies(device.store.listRecords('drafts'))).toEqual(['First', 'Second']);
});
