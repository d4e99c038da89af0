import { expect, test } from 'vitest';

import { buildDraft } from '../../../../test/support/builders.ts';
import { buildScheduledPost, NOW_IN_LISBON } from '../../../../test/support/scheduledPosts.ts';

import { proposeWeek } from './proposeWeek.ts';

function buildCandidate({ score, ...fields } = {}) {
  const lastAudit = score === undefined ? undefined : { creatorScore: score };
  return { draft: buildDraft(fields), lastAudit };
}

function createProposal(overrides) {
  return proposeWeek({
    weekStart: '2027-01-11',
    weeklyTarget: 3,
    posts: [],
    candidates: Array.from({ length: 30 }, () => buildCandidate()),
    now: NOW_IN_LISBON,
    ...overrides,
  });
}

function listDraftIds({ proposedPosts }) {
  return proposedPosts.map(({ draft }) => draft.id);
}

function listSlotTimes({ proposedPosts }) {
  return proposedPosts.map(({ slotTime }) => `${slotTime.date} ${slotTime.time}`);
}

test('drafts are proposed by descending score, and unaudited ones last', () => {
  const candidates = [
    buildCandidate({ id: 'unaudited' }),
    buildCandidate({ id: 'worst', score: 0 }),
    buildCandidate({ id: 'best', score: 90 }),
  ];

  expect(listDraftIds(createProposal({ candidates }))).toEqual(['best', 'worst', 'unaudited']);
});

test.each([
  ['a blank draft', { hook: ' ', body: '', cta: '' }],
  ['a draft over its limit', { platform: 'instagram', hook: '', body: 'a'.repeat(2_201), cta: '' }],
  ['a bare hook', { body: '', cta: '' }],
  ['a draft with an unfilled placeholder', { hook: 'I tried [habit] for 30 days' }],
  ['a conflict copy', { isConflictCopy: true }],
])('%s is not proposed', (_name, fields) => {
  expect(listDraftIds(createProposal({ candidates: [buildCandidate(fields)] }))).toEqual([]);
});

test('a carousel without a caption is proposed', () => {
  const slides = [{ heading: 'Twist', text: 'Sit tall.' }];
  const candidates = [buildCandidate({ id: 'carousel', body: '', slides })];

  expect(listDraftIds(createProposal({ candidates }))).toEqual(['carousel']);
});

test('a draft scheduled in another week is not proposed', () => {
  const candidate = buildCandidate();
  const posts = [buildScheduledPost({ date: '2027-02-01', draft: candidate.draft })];

  expect(listDraftIds(createProposal({ candidates: [candidate], posts }))).toEqual([]);
});

test('the existing posts of the week count toward the target', () => {
  const proposal = createProposal({ weeklyTarget: 3, posts: [buildScheduledPost()] });

  expect(proposal.proposedPosts).toHaveLength(2);
});

test('a week above its target has no free slot', () => {
  const posts = [buildScheduledPost(), buildScheduledPost()];

  expect(createProposal({ weeklyTarget: 1, posts })).toMatchObject({
    freeSlotCount: 0,
    proposedPosts: [],
  });
});

test('posts are spread over the remaining days', () => {
  expect(listSlotTimes(createProposal({ weeklyTarget: 3 }))).toEqual([
    '2027-01-12 18:00',
    '2027-01-14 18:00',
    '2027-01-17 18:00',
  ]);
});

test('the most frequent time of earlier weeks is used', () => {
  const posts = [buildScheduledPost({ date: '2027-01-04', time: '21:15' })];

  expect(listSlotTimes(createProposal({ weeklyTarget: 1, posts }))).toEqual(['2027-01-12 21:15']);
});

test('a past time is not proposed', () => {
  const now = NOW_IN_LISBON.set({ day: 17, hour: 13 });

  expect(listSlotTimes(createProposal({ now }))).toEqual(['2027-01-17 18:00']);
});

test('an occupied time is not proposed', () => {
  const now = NOW_IN_LISBON.set({ day: 17, hour: 13 });
  const posts = [buildScheduledPost({ date: '2027-01-17', time: '18:00' })];

  expect(listSlotTimes(createProposal({ now, posts }))).toEqual([]);
});

test('a future week reaches the highest target at distinct times', () => {
  const proposal = createProposal({ weekStart: '2027-01-18', weeklyTarget: 21 });

  expect(new Set(listSlotTimes(proposal)).size).toBe(21);
});

test('free slots are counted without drafts to fill them', () => {
  expect(createProposal({ weeklyTarget: 3, candidates: [] }).freeSlotCount).toBe(3);
});
