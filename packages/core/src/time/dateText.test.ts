import { DateTime } from 'luxon';
import { expect, test } from 'vitest';

import {
  formatAge,
  formatClockTime,
  formatDay,
  formatRelativeWeek,
  formatWeekRange,
} from './dateText.ts';

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['18:30', '6:30 PM'],
])('on a 12-hour clock %s reads %s', (time, expected) => {
  expect(formatClockTime(time, false)).toBe(expected);
});

test.each([
  ['2027-01-13', 'Wed'],
  ['2027-01-20', '20 Jan'],
  ['2026-12-01', '1 Dec 2026'],
])('on 12 January 2027 the day %s reads %s', (date, expected) => {
  expect(formatDay(date, '2027-01-12')).toBe(expected);
});

test('a week range names both months when they differ', () => {
  expect(formatWeekRange('2026-12-28')).toBe('28 Dec – 3 Jan');
});

test.each([
  ['2027-01-12T10:05:00Z', 'just now'],
  ['2027-01-12T09:48:00Z', '12 min ago'],
  ['2027-01-12T07:00:00Z', '3 h ago'],
  ['2027-01-11T08:00:00Z', 'yesterday'],
  ['2027-01-04T08:00:00Z', '4 Jan'],
])('at 10:00 on 12 January the age of %s reads %s', (timestamp, expected) => {
  expect(formatAge(timestamp, DateTime.utc(2027, 1, 12, 10))).toBe(expected);
});

test.each([
  ['2027-01-17', 'This week'],
  ['2027-01-18', 'Next week'],
  ['2027-01-10', 'Last week'],
  ['2027-02-01', 'In 3 weeks'],
  ['2026-12-31', '2 weeks ago'],
])('on 12 January 2027 the week of %s reads %s', (date, expected) => {
  expect(formatRelativeWeek(date, '2027-01-12')).toBe(expected);
});
