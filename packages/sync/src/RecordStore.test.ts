import { describe, expect, test, vi } from 'vitest';

import { buildDraft, buildIdea } from '../../../test/support/builders.ts';
import { createSyncDevice } from '../../../test/support/syncDevice.ts';
import { TEST_NOW } from '../../../test/support/testClock.ts';

const draft = buildDraft({ body: 'Original' });

function buildChange(record, version) {
  return { collection: 'drafts', id: draft.id, updatedAt: record.updatedAt, version, record };
}

function createDeviceWithDraft(record = draft) {
  const device = createSyncDevice();
  device.table.applyChanges([buildChange(record, 1)]);
  return device;
}

function receiveRemoteEdit({ table }) {
  table.applyChanges([buildChange({ ...draft, body: 'Remote' }, 2)]);
}

function getBody({ store }) {
  return store.getRecord('drafts', draft.id)?.body;
}

describe('editing', () => {
  test('an edit survives a restart', () => {
    const device = createDeviceWithDraft();
    device.store.updateRecord('drafts', draft.id, { body: 'Edited' });

    device.restart();

    expect(getBody(device)).toBe('Edited');
  });

  test('an edit makes one storage write', () => {
    const device = createDeviceWithDraft();
    device.store.saveRecord('drafts', buildDraft());
    const setValue = vi.spyOn(device.storage, 'set');

    device.store.updateRecord('drafts', draft.id, { body: 'Edited' });

    expect(setValue).toHaveBeenCalledOnce();
  });

  test.each([
    ['the device time', '2027-01-01T00:00:00.000Z', TEST_NOW],
    ['1 ms after a record from the future', '2030-01-01T00:00:00.000Z', '2030-01-01T00:00:00.001Z'],
  ])('an edit is stamped with %s', (_name, updatedAt, expected) => {
    const { store } = createDeviceWithDraft({ ...draft, updatedAt });

    store.updateRecord('drafts', draft.id, { body: 'Edited' });

    expect(store.getRecord('drafts', draft.id).updatedAt).toBe(expected);
  });

  test('updating a deleted record does not restore it', () => {
    const { store } = createDeviceWithDraft();
    store.deleteRecord('drafts', draft.id);

    store.updateRecord('drafts', draft.id, { body: 'Edited' });

    expect(store.listRecords('drafts')).toEqual([]);
  });

  test('a list keeps its identity when another collection changes', () => {
    const { store } = createDeviceWithDraft();
    const drafts = store.listRecords('drafts');

    store.saveRecord('ideas', buildIdea());

    expect(store.listRecords('drafts')).toBe(drafts);
  });

  test('a subscriber reads the edited list', () => {
    const { store } = createDeviceWithDraft();
    const bodies = [store.listRecords('drafts')[0].body];
    store.subscribe(() => bodies.push(store.listRecords('drafts')[0].body));

    store.updateRecord('drafts', draft.id, { body: 'Edited' });

    expect(bodies).toEqual(['Original', 'Edited']);
  });
});

describe('locks', () => {
  test('a server change does not overwrite a locked record', () => {
    const device = createDeviceWithDraft();
    device.store.lockRecord('drafts', draft.id);

    receiveRemoteEdit(device);

    expect(getBody(device)).toBe('Original');
  });

  test('unlocking applies the deferred change, even while storage fails', () => {
    const device = createDeviceWithDraft();
    const unlockRecord = device.store.lockRecord('drafts', draft.id);
    receiveRemoteEdit(device);
    device.storage.failAfterWrites(0);

    unlockRecord();

    expect(getBody(device)).toBe('Remote');
  });

  test('a restart applies the deferred change', () => {
    const device = createDeviceWithDraft();
    device.store.lockRecord('drafts', draft.id);
    receiveRemoteEdit(device);

    device.restart();

    expect(getBody(device)).toBe('Remote');
  });

  test('releasing one lock twice does not release another', () => {
    const device = createDeviceWithDraft();
    const unlockRecord = device.store.lockRecord('drafts', draft.id);
    device.store.lockRecord('drafts', draft.id);
    receiveRemoteEdit(device);

    unlockRecord();
    unlockRecord();

    expect(getBody(device)).toBe('Original');
  });
});

describe('hiding', () => {
  function createDeviceWithHiddenDraft() {
    const device = createDeviceWithDraft();
    device.store.hideRecord('drafts', draft.id);
    return device;
  }

  test('a hidden record is neither returned nor listed', () => {
    const device = createDeviceWithHiddenDraft();

    expect([getBody(device), device.store.listRecords('drafts')]).toEqual([undefined, []]);
  });

  test('hiding queues no write', () => {
    expect(createDeviceWithHiddenDraft().table.listUnsyncedEntries()).toEqual([]);
  });

  test('unhiding shows a change that arrived meanwhile', () => {
    const device = createDeviceWithHiddenDraft();
    receiveRemoteEdit(device);

    device.store.unhideRecord('drafts', draft.id);

    expect(getBody(device)).toBe('Remote');
  });

  test('saving a hidden record shows it', () => {
    const device = createDeviceWithHiddenDraft();

    device.store.saveRecord('drafts', { ...draft, body: 'Saved' });

    expect(getBody(device)).toBe('Saved');
  });

  test('a restart shows a hidden record', () => {
    const device = createDeviceWithHiddenDraft();

    device.restart();

    expect(getBody(device)).toBe('Original');
  });
});
