import { COLLECTIONS, RECORD_SCHEMAS } from '@creator-planner/core/records/collections';
import { describe, expect, test, vi } from 'vitest';

import { createMemoryStorage } from '../../../../test/support/memoryStorage.ts';
import { createSyncDevice } from '../../../../test/support/syncDevice.ts';

import formatVersion1 from './fixtures/formatVersion1.json' with { type: 'json' };

/** In `values`, an object stands for its JSON text. */
function openStorage(values) {
  const storage = createMemoryStorage();
  for (const [key, value] of Object.entries(values)) {
    storage.set(key, typeof value === 'string' ? value : JSON.stringify(value));
  }
  return createSyncDevice({ storage });
}

test('new storage is stamped with the format version', () => {
  expect(openStorage({}).storage.getString('formatVersion')).toBe('1');
});

test('storage of a later format version is refused', () => {
  expect(() => openStorage({ formatVersion: '2' })).toThrow(
    'formatVersion must be at most 1, received 2',
  );
});

describe('format version 1', () => {
  test('every record loads and satisfies its current schema', () => {
    const { store } = openStorage(formatVersion1);

    const ids = COLLECTIONS.flatMap((collection) =>
      store.listRecords(collection).map((record) => RECORD_SCHEMAS[collection].parse(record).id),
    );

    expect(ids).toEqual([
      ...['profile', 'synced-draft', 'pending-draft', 'locked-draft', 'idea', 'synced-draft'],
      ...['library-item', 'watch-item', 'refused-sample', 'audit'],
    ]);
  });

  test('a draft loads with every field unchanged', () => {
    const { store } = openStorage(formatVersion1);

    expect(store.getRecord('drafts', 'synced-draft')).toEqual(
      formatVersion1['record/drafts/synced-draft'].record,
    );
  });

  test('a deferred change is applied', () => {
    const { store } = openStorage(formatVersion1);

    expect(store.getRecord('drafts', 'locked-draft').body).toBe('Edited on the tablet');
  });

  test('a refused write keeps its reason', () => {
    const { table } = openStorage(formatVersion1);

    expect(table.getEntry({ collection: 'voice', id: 'refused-sample' })).toMatchObject({
      status: 'refused',
      refusalReason: 'record_limit',
    });
  });

  test('the pending writes are pushed with the stored device id and cursor', async () => {
    const device = openStorage(formatVersion1);
    device.network.isOffline = true;
    const pushWrites = vi.spyOn(device.api, 'pushWrites');

    await expect(device.synchronize()).rejects.toThrow();

    expect(pushWrites.mock.lastCall[0]).toMatchObject({
      deviceId: formatVersion1['sync/deviceId'],
      cursor: formatVersion1['sync/cursor'],
      writes: [
        { id: 'pending-draft', baseVersion: 3, record: { body: 'Written on a plane' } },
        { id: 'deleted-idea', baseVersion: 2, record: null },
      ],
    });
  });
});
