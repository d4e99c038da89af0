import { expect, test } from 'vitest';

import {
  buildAudit,
  buildDraft,
  buildIdea,
  buildLibraryItem,
  buildProfile,
  buildSlot,
  buildVoiceSample,
  buildWatchItem,
} from '../../../../test/support/builders.ts';

import { buildAccountExport } from './buildAccountExport.ts';

const header = { userId: 'user', email: 'you@example.com', exportedAt: '2027-01-12T10:00:00.000Z' };

function exportRecords(records) {
  const listRecords = (collection) => records[collection] ?? [];
  return JSON.parse(buildAccountExport({ ...header, listRecords }));
}

test('the export holds the account, a format version and every collection', () => {
  const profile = buildProfile();
  const draft = buildDraft({ body: 'Línea 1\n“二” 💪' });
  const records = {
    ideas: [buildIdea()],
    slots: [buildSlot({ draftId: 'other' })],
    library: [buildLibraryItem()],
    watch: [buildWatchItem()],
    voice: [buildVoiceSample()],
    audits: [buildAudit({ draftId: 'other' })],
  };

  expect(exportRecords({ ...records, profile: [profile], drafts: [draft] })).toEqual({
    formatVersion: 1,
    ...header,
    ...records,
    profile,
    drafts: [{ ...draft, status: 'draft', lastScore: null }],
  });
});

test('a draft’s status follows from its slot', () => {
  const slots = [buildSlot({ draftId: 'draft', posted: true })];

  const { drafts } = exportRecords({ drafts: [buildDraft({ id: 'draft' })], slots });

  expect(drafts[0].status).toBe('posted');
});

test('a draft’s lastScore follows from its newest audit', () => {
  const audits = [
    buildAudit({ draftId: 'draft', creatorScore: 80, createdAt: '2027-01-01T00:00:00.000Z' }),
    buildAudit({ draftId: 'draft', creatorScore: 0, createdAt: '2027-01-02T00:00:00.000Z' }),
  ];

  const { drafts } = exportRecords({ drafts: [buildDraft({ id: 'draft' })], audits });

  expect(drafts[0].lastScore).toBe(0);
});
