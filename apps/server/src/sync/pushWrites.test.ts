import { afterAll, expect, test } from 'vitest';

import {
  buildAudit,
  buildDraft,
  buildIdea,
  buildLibraryItem,
  buildProfile,
  buildSlot,
  buildVoiceSample,
  buildWatchItem,
  buildWrite,
} from '../../../../test/support/builders.ts';
import { startTestServer } from '../../../../test/support/testServer.ts';

const server = await startTestServer();
afterAll(server.close);

test.each([
  ['profile', buildProfile()],
  ['drafts', buildDraft({ id: 'draft', slides: [{ heading: '見出し', text: '"a"\\\n😀' }] })],
  ['ideas', buildIdea({ outline: ['{a,b}', 'NULL', '"'] })],
  ['slots', buildSlot({ draftId: 'draft' })],
  ['library', buildLibraryItem({ tags: ['story'] })],
  ['watch', buildWatchItem()],
  ['voice', buildVoiceSample()],
])('a record of %s is pulled as it was pushed', async (collection, record) => {
  const device = await server.signIn();

  await device.saveRecords({ drafts: [buildDraft({ id: 'draft' })], [collection]: [record] });

  expect(await device.listRecords(collection)).toEqual([record]);
});

test.each([
  ['U+0000', buildWrite('drafts', buildDraft({ body: 'a\0' })), 'invalid'],
  ['a lone surrogate', buildWrite('drafts', buildDraft({ hook: '\uD83D' })), 'invalid'],
  ['an overlong field', buildWrite('drafts', buildDraft({ cta: 'a'.repeat(50_001) })), 'invalid'],
  ['an unknown time zone', buildWrite('profile', buildProfile({ timezone: 'Mars' })), 'invalid'],
  ['an unknown collection', buildWrite('trends', buildDraft()), 'invalid'],
  ['an audit', buildWrite('audits', buildAudit()), 'read_only'],
  ['a slot without a draft', buildWrite('slots', buildSlot({ draftId: 'a' })), 'missing_draft'],
])('a write with %s is refused without failing the batch', async (_name, write, reason) => {
  const device = await server.signIn();

  const results = await device.pushWrites([write, buildWrite('drafts', buildDraft())]);

  expect(results).toMatchObject([{ status: 'refused', reason }, { status: 'applied' }]);
});

test('of two writes with one id in a batch, the later is applied', async () => {
  const device = await server.signIn();
  const earlierDraft = buildDraft();
  const laterDraft = { ...earlierDraft, body: 'Later', updatedAt: '2027-01-05T00:00:00.000Z' };

  await device.pushWrites([buildWrite('drafts', laterDraft), buildWrite('drafts', earlierDraft)]);

  expect(await device.listRecords('drafts')).toEqual([laterDraft]);
});

test("a record beyond the account's limit is refused", async () => {
  const device = await server.signIn();
  await device.saveRecords({ voice: Array.from({ length: 50 }, () => buildVoiceSample()) });

  const [result] = await device.pushWrites([buildWrite('voice', buildVoiceSample())]);

  expect(result.reason).toBe('record_limit');
});
