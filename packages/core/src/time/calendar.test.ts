import { DateTime } from 'luxon';
import { expect, test } from 'vitest';

import {
  getIsoDate,
  getMonthDates,
  getMonthStart,
  getWeekDates,
  getWeekStart,
} from './calendar.ts';

test('a Sunday belongs to the week of the preceding Monday', () => {
  expect(getWeekStart('2027-01-17')).toBe('2027-01-11');
});

test('a week continues across the end of a year', () => {
  expect(getWeekDates('2027-01-01')).toEqual([
    '2026-12-28',
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});

test('the date of an instant depends on its time zone', () => {
  const instant = DateTime.fromISO('2027-01-10T20:00:00Z', { zone: 'Asia/Tokyo' });

  expect(getIsoDate(instant)).toBe('2027-01-11');
});

test('the month after 31 January starts on 1 February', () => {
  expect(getMonthStart('2027-01-31', 1)).toBe('2027-02-01');
});

test('February of a leap year has 29 dates', () => {
  expect(getMonthDates('2028-02-10')).toHaveLength(29);
});
