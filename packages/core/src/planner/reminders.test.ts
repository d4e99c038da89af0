import { expect, test } from 'vitest';

import { buildDraft } from '../../../../test/support/builders.ts';
import { buildScheduledPost, NOW_IN_LISBON } from '../../../../test/support/scheduledPosts.ts';
import { addDays } from '../time/calendar.ts';

import { listReminders } from './reminders.ts';

const options = { now: NOW_IN_LISBON, uses24HourClock: true };

test('a reminder names the platform, the clock time and the post', () => {
  const post = buildScheduledPost({ draft: buildDraft({ platform: 'tiktok', hook: 'No gym' }) });

  expect(listReminders([post], options)).toMatchObject([
    { title: 'Post on TikTok at 18:00', body: 'No gym' },
  ]);
});

test('a reminder uses the 12-hour format on a 12-hour device', () => {
  const [reminder] = listReminders([buildScheduledPost()], { ...options, uses24HourClock: false });

  expect(reminder.title).toBe('Post on Instagram at 6:00 PM');
});

test('a posted slot has no reminder', () => {
  expect(listReminders([buildScheduledPost({ posted: true })], options)).toEqual([]);
});

test.each([
  ['09:00', 0],
  ['10:30', 0],
  ['10:31', 1],
])('at 10:00 a slot at %s has %i reminders', (time, expected) => {
  const post = buildScheduledPost({ date: '2027-01-12', time });

  expect(listReminders([post], options)).toHaveLength(expected);
});

test('the time zone of now decides whether a slot is in the future', () => {
  const post = buildScheduledPost({ date: '2027-01-12', time: '18:00' });
  const now = NOW_IN_LISBON.setZone('Asia/Tokyo');

  expect(listReminders([post], { ...options, now })).toEqual([]);
});

test('only the nearest 60 slots have a reminder', () => {
  const dates = Array.from({ length: 70 }, (_, index) => addDays('2027-01-13', index));
  const posts = dates.toReversed().map((date) => buildScheduledPost({ date }));

  const reminders = listReminders(posts, options);

  expect(reminders.map(({ slotTime }) => slotTime.date)).toEqual(dates.slice(0, 60));
});
