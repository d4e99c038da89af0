import { expect, test } from 'vitest';

import { buildScheduledPost } from '../../../../test/support/scheduledPosts.ts';

import { buildMonth, buildWeek, getCalendarRows } from './periods.ts';

test('a week counts the posts from Monday to Sunday', () => {
  const dates = ['2027-01-10', '2027-01-11', '2027-01-17', '2027-01-18'];
  const posts = dates.map((date) => buildScheduledPost({ date }));

  const week = buildWeek('2027-01-13', posts);

  expect(week.days.map((day) => day.posts.length)).toEqual([1, 0, 0, 0, 0, 0, 1]);
});

test('a week counts posted and unposted slots', () => {
  const posts = [buildScheduledPost({ posted: true }), buildScheduledPost({ posted: false })];

  expect(buildWeek('2027-01-13', posts)).toMatchObject({ postCount: 2, postedCount: 1 });
});

test('the posts of a day are ordered by time', () => {
  const posts = ['18:00', '08:30', '12:00'].map((time) => buildScheduledPost({ time }));

  const wednesday = buildWeek('2027-01-13', posts).days[2];

  expect(wednesday.posts.map((post) => post.time)).toEqual(['08:30', '12:00', '18:00']);
});

test('a month does not count the adjacent days of its first and last week', () => {
  const dates = ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'];
  const posts = dates.map((date) => buildScheduledPost({ date }));

  expect(buildMonth('2027-01-13', posts).postCount).toBe(2);
});

test('a month that starts on Friday has four leading empty cells', () => {
  const [firstRow] = getCalendarRows(buildMonth('2027-01-13', []));

  expect(firstRow.findIndex(Boolean)).toBe(4);
});

test.each([
  ['2027-02-01', 4],
  ['2027-01-01', 5],
  ['2027-05-01', 6],
])('the calendar of %s has %i rows', (date, expected) => {
  expect(getCalendarRows(buildMonth(date, []))).toHaveLength(expected);
});
