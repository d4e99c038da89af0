import { afterAll, describe, expect, test } from 'vitest';

import { buildDraft, buildSlot } from '../../../test/support/builders.ts';
import { dropResponse } from '../../../test/support/faultyNetwork.ts';
import {
  createSyncedDevices,
  listDraftBodies,
  synchronizeDevices,
} from '../../../test/support/syncDevice.ts';
import { startTestServer } from '../../../test/support/testServer.ts';

const DAY_MS = 86_400_000;

const server = await startTestServer();
afterAll(server.close);

const draft = buildDraft({ body: 'Original' });

/** Two devices that hold `draft`. The tablet's clock is one minute ahead, so its edits win. */
async function createTwoDevices() {
  const account = await server.signIn();
  await account.saveRecords({ drafts: [draft] });
  const [phone, tablet] = await createSyncedDevices(server, account, 2);
  tablet.timeMs += 60_000;
  return { account, phone, tablet };
}

function editBody({ store }, body) {
  store.updateRecord('drafts', draft.id, { body });
}

function readBodies({ store }) {
  return {
    original: store.getRecord('drafts', draft.id)?.body,
    copies: listDraftBodies(store.listRecords('drafts').filter((item) => item.isConflictCopy)),
  };
}

describe('no change is missed', () => {
  test('records that fill several batches and pages reach another device', async () => {
    const { phone, tablet } = await createTwoDevices();
    for (let index = 0; index < 600; index += 1) phone.store.saveRecord('drafts', buildDraft());

    await phone.synchronize();
    await tablet.synchronize();

    expect(tablet.store.listRecords('drafts')).toHaveLength(601);
  });

  test('records that together exceed the body limit reach another device', async () => {
    const { phone, tablet } = await createTwoDevices();
    for (let index = 0; index < 30; index += 1) {
      phone.store.saveRecord('drafts', buildDraft({ body: '語'.repeat(50_000) }));
    }

    await phone.synchronize();
    await tablet.synchronize();

    expect(listDraftBodies(tablet.store.listRecords('drafts'))).toEqual(
      listDraftBodies(phone.store.listRecords('drafts')),
    );
  });

  test('a draft is pushed before its slot, whatever the order of the edits', async () => {
    const { account, phone } = await createTwoDevices();
    phone.store.saveRecord('slots', buildSlot({ draftId: 'last' }));
    for (let index = 0; index < 100; index += 1) phone.store.saveRecord('drafts', buildDraft());
    phone.store.saveRecord('drafts', buildDraft({ id: 'last' }));

    await phone.synchronize();

    expect(await account.listRecords('slots')).toHaveLength(1);
  });

  test('a pull reports the generation usage', async () => {
    const { phone } = await createTwoDevices();

    expect(phone.usage).toEqual({ count: 0, resetsAt: '2027-01-13T00:00:00.000Z' });
  });
});

describe('conflicts', () => {
  test('of two concurrent edits the later wins and the earlier becomes a copy', async () => {
    const { phone, tablet } = await createTwoDevices();
    editBody(phone, 'Phone');
    editBody(tablet, 'Tablet');

    await synchronizeDevices([tablet, phone]);

    expect(readBodies(phone)).toEqual({ original: 'Tablet', copies: ['Phone'] });
  });

  test('an edit that loses to a delete becomes a copy', async () => {
    const { phone, tablet } = await createTwoDevices();
    editBody(phone, 'Phone');
    tablet.store.deleteRecord('drafts', draft.id);

    await synchronizeDevices([tablet, phone]);

    expect(readBodies(tablet)).toEqual({ original: undefined, copies: ['Phone'] });
  });

  test('a record from a device whose clock is a day ahead can still be edited', async () => {
    const { phone, tablet } = await createTwoDevices();
    tablet.timeMs += DAY_MS;
    editBody(tablet, 'Tablet');
    await synchronizeDevices([tablet, phone]);

    editBody(phone, 'Phone');
    await synchronizeDevices([phone, tablet]);

    expect(readBodies(tablet)).toEqual({ original: 'Phone', copies: [] });
  });

  test('scheduling on one device does not compete with an edit on another', async () => {
    const { phone, tablet } = await createTwoDevices();
    editBody(phone, 'Phone');
    tablet.store.saveRecord('slots', buildSlot({ draftId: draft.id }));

    await synchronizeDevices([tablet, phone]);

    expect(readBodies(tablet)).toEqual({ original: 'Phone', copies: [] });
  });

  test('two devices that schedule one draft create one slot', async () => {
    const { phone, tablet } = await createTwoDevices();
    phone.store.saveRecord('slots', buildSlot({ draftId: draft.id, time: '09:00' }));
    tablet.store.saveRecord('slots', buildSlot({ draftId: draft.id, time: '18:00' }));

    await synchronizeDevices([tablet, phone]);

    expect(phone.store.listRecords('slots')).toMatchObject([{ time: '18:00' }]);
  });

  test('typing in a locked record keeps the deferred text as a copy', async () => {
    const { phone, tablet } = await createTwoDevices();
    phone.store.lockRecord('drafts', draft.id);
    editBody(tablet, 'Tablet');
    await synchronizeDevices([tablet, phone]);

    editBody(phone, 'Phone');
    await phone.synchronize();

    expect(readBodies(phone)).toEqual({ original: 'Phone', copies: ['Tablet'] });
  });

  test('a lost conflict does not overwrite a locked record', async () => {
    const { phone, tablet } = await createTwoDevices();
    phone.store.lockRecord('drafts', draft.id);
    editBody(phone, 'Phone');
    editBody(tablet, 'Tablet');

    await synchronizeDevices([tablet, phone]);

    expect(readBodies(phone).original).toBe('Phone');
  });

  test('deleting a hidden record keeps the text that arrived while it was hidden', async () => {
    const { phone, tablet } = await createTwoDevices();
    phone.store.hideRecord('drafts', draft.id);
    editBody(tablet, 'Tablet');
    await synchronizeDevices([tablet, phone]);

    phone.store.deleteRecord('drafts', draft.id);
    await phone.synchronize();

    expect(readBodies(phone)).toEqual({ original: undefined, copies: ['Tablet'] });
  });
});

describe('retries', () => {
  function editBodyDuringRequest(device, path, body) {
    device.network.interceptNextRequest(path, (sendRequest) => {
      editBody(device, body);
      return sendRequest();
    });
  }

  test('a device does not conflict with itself after a lost response and a restart', async () => {
    const { phone } = await createTwoDevices();
    editBody(phone, 'First');
    phone.network.interceptNextRequest('/v1/sync/push', dropResponse);
    await expect(phone.synchronize()).rejects.toThrow();
    phone.restart();

    editBody(phone, 'Second');
    await phone.synchronize();

    expect(readBodies(phone)).toEqual({ original: 'Second', copies: [] });
  });

  test('an edit made during a push is sent by the next run', async () => {
    const { account, phone } = await createTwoDevices();
    editBody(phone, 'First');
    editBodyDuringRequest(phone, '/v1/sync/push', 'Second');

    await Promise.all([phone.synchronize(), phone.synchronize()]);

    expect(listDraftBodies(await account.listRecords('drafts'))).toEqual(['Second']);
  });

  test('a pull does not overwrite a pending edit', async () => {
    const { phone, tablet } = await createTwoDevices();
    editBody(tablet, 'Tablet');
    await tablet.synchronize();
    editBodyDuringRequest(phone, '/v1/sync/pull', 'Phone');

    await phone.synchronize();

    expect(readBodies(phone).original).toBe('Phone');
  });
});

describe('an epoch change that lost no commit', () => {
  test.each([
    ['edited', (device) => editBody(device, 'Phone'), 'Phone'],
    ['deleted', (device) => device.store.deleteRecord('drafts', draft.id), undefined],
  ])('an outdated device makes no copy of a record since %s', async (_name, change, original) => {
    const { phone, tablet } = await createTwoDevices();
    change(phone);
    await phone.synchronize();
    await server.database.deleteFrom('databaseEpoch').execute();

    await tablet.synchronize();

    expect(readBodies(tablet)).toEqual({ original, copies: [] });
  });
});
