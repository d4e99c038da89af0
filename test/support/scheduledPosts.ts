import { DateTime } from 'luxon';

import { buildDraft, buildSlot } from './builders.ts';
import { TEST_NOW } from './testClock.ts';

/** Tuesday 12 January 2027, 10:00. */
export const NOW_IN_LISBON = DateTime.fromISO(TEST_NOW, { zone: 'Europe/Lisbon' });

/** By default on Wednesday 13 January 2027 at 18:00. */
export function buildScheduledPost(overrides = {}) {
  return { date: '2027-01-13', time: '18:00', posted: false, draft: buildDraft(), ...overrides };
}

/** The records of one post with the id `post` and the hook "Desk resets". */
export function buildPostRecords({ draft, slot } = {}) {
  return {
    drafts: [buildDraft({ id: 'post', hook: 'Desk resets', ...draft })],
    slots: [buildSlot({ draftId: 'post', ...slot })],
  };
}
