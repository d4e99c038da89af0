import { expect, test } from 'vitest';

import { buildScheduledPost, NOW_IN_LISBON } from '../../../../test/support/scheduledPosts.ts';

import { getInitialSlotTime } from './initialSlotTime.ts';

test('a scheduled draft starts at its slot', () => {
  const post = buildScheduledPost({ date: '2027-01-20', time: '07:15' });

  const slotTime = getInitialSlotTime({ draftId: post.draft.id }, [post], NOW_IN_LISBON);

  expect(slotTime).toEqual({ date: '2027-01-20', time: '07:15' });
});

test('an overdue draft starts at the next free day', () => {
  const post = buildScheduledPost({ date: '2027-01-04', time: '07:15' });

  const slotTime = getInitialSlotTime({ draftId: post.draft.id }, [post], NOW_IN_LISBON);

  expect(slotTime).toEqual({ date: '2027-01-13', time: '07:15' });
});

test('a second post on a day starts at another time than the first', () => {
  const posts = [buildScheduledPost({ date: '2027-01-13', time: '18:00' })];

  const slotTime = getInitialSlotTime({ draftId: 'new', date: '2027-01-13' }, posts, NOW_IN_LISBON);

  expect(slotTime.time).toBe('12:00');
});

test('a post for today skips a usual time that has passed', () => {
  const posts = [buildScheduledPost({ time: '07:15' })];

  const slotTime = getInitialSlotTime({ draftId: 'new', date: '2027-01-12' }, posts, NOW_IN_LISBON);

  expect(slotTime.time).toBe('18:00');
});

test('a past date is kept, with the most frequent time', () => {
  const slotTime = getInitialSlotTime({ draftId: 'new', date: '2027-01-04' }, [], NOW_IN_LISBON);

  expect(slotTime).toEqual({ date: '2027-01-04', time: '18:00' });
});
