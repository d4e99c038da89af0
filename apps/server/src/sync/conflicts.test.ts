import { afterAll, describe, expect, test } from 'vitest';

import {
  buildDraft,
  buildIdea,
  buildLibraryItem,
  buildWrite,
} from '../../../../test/support/builders.ts';
import { startTestServer } from '../../../../test/support/testServer.ts';

const server = await startTestServer();
afterAll(server.close);

describe.each([
  ['drafts', buildDraft, 'body'],
  ['ideas', buildIdea, 'rawText'],
  ['library', buildLibraryItem, 'text'],
])('%s', (collection, buildRecord, field) => {
  const record = buildRecord();

  /** A write at the given hour. A null `text` deletes the record. */
  function buildEdit(text, { hour, baseVersion = 1 }) {
    const updatedAt = `2027-01-05T0${hour}:00:00.000Z`;
    const edited = text === null ? null : { ...record, [field]: text };
    return buildWrite(collection, record, { updatedAt, baseVersion, record: edited });
  }

  async function signInTwoDevices() {
    const phone = await server.signIn();
    await phone.saveRecords({ [collection]: [record] });
    return [phone, await server.signIn(phone.email)];
  }

  async function readTexts(device) {
    const records = await device.listRecords(collection);
    return {
      original: records.find(({ id }) => id === record.id)?.[field],
      copies: records.filter((item) => item.isConflictCopy).map((item) => item[field]),
    };
  }

  test('an edit of the current version makes no copy', async () => {
    const [phone, tablet] = await signInTwoDevices();

    await tablet.pushWrites([buildEdit('Edited', { hour: 1 })]);

    expect(await readTexts(phone)).toEqual({ original: 'Edited', copies: [] });
  });

  test.each([
    ['a later edit', ['A', 1], ['B', 2], { original: 'B', copies: ['A'] }],
    ['an earlier edit', ['A', 2], ['B', 1], { original: 'A', copies: ['B'] }],
    ['an edit with an equal timestamp', ['A', 1], ['B', 1], { original: 'A', copies: ['B'] }],
    ['an identical edit', ['A', 1], ['A', 2], { original: 'A', copies: [] }],
    ['a later delete', ['A', 1], [null, 2], { original: undefined, copies: ['A'] }],
    ['an earlier delete', ['A', 2], [null, 1], { original: 'A', copies: [] }],
    ['an edit after a delete', [null, 1], ['B', 2], { original: 'B', copies: [] }],
    ['an edit before a delete', [null, 2], ['B', 1], { original: undefined, copies: ['B'] }],
  ])('%s from a concurrent device loses no text', async (_name, first, second, expected) => {
    const [phone, tablet] = await signInTwoDevices();

    await phone.pushWrites([buildEdit(first[0], { hour: first[1] })]);
    await tablet.pushWrites([buildEdit(second[0], { hour: second[1] })]);

    expect(await readTexts(phone)).toEqual(expected);
  });

  test('a device does not conflict with itself after a lost response', async () => {
    const [phone] = await signInTwoDevices();
    await phone.pushWrites([buildEdit('A', { hour: 1 })]);

    await phone.pushWrites([buildEdit('B', { hour: 2 })]);

    expect(await readTexts(phone)).toEqual({ original: 'B', copies: [] });
  });

  test('retrying a losing write makes no second copy', async () => {
    const [phone, tablet] = await signInTwoDevices();
    await phone.pushWrites([buildEdit('A', { hour: 2 })]);
    await tablet.pushWrites([buildEdit('B', { hour: 1 })]);

    await tablet.pushWrites([buildEdit('B', { hour: 1 })]);

    expect(await readTexts(phone)).toEqual({ original: 'A', copies: ['B'] });
  });

  test('retrying a write that another device has since edited makes no copy', async () => {
    const [phone, tablet] = await signInTwoDevices();
    const [{ version }] = await phone.pushWrites([buildEdit('A', { hour: 1 })]);
    await tablet.pushWrites([buildEdit('B', { hour: 2, baseVersion: version })]);

    await phone.pushWrites([buildEdit('A', { hour: 1 })]);

    expect(await readTexts(phone)).toEqual({ original: 'B', copies: [] });
  });
});
