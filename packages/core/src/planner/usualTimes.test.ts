import { DateTime } from 'luxon';
import { expect, test } from 'vitest';

import { getUsualTimes, suggestSlotTime } from './usualTimes.ts';

test('usual times are ordered by frequency and completed by defaults', () => {
  const slots = ['07:00', '21:15', '21:15'].map((time) => ({ date: '2027-01-04', time }));

  expect(getUsualTimes(slots)).toEqual(['21:15', '07:00', '18:00']);
});

test('the suggestion skips a day that has a slot', () => {
  const slots = [{ date: '2027-01-12', time: '12:00' }];

  expect(suggestSlotTime(slots, DateTime.utc(2027, 1, 12, 10))).toEqual({
    date: '2027-01-13',
    time: '12:00',
  });
});

test('the suggestion skips today once the usual time has passed', () => {
  expect(suggestSlotTime([], DateTime.utc(2027, 1, 12, 19)).date).toBe('2027-01-13');
});
