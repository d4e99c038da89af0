import { expect, test } from 'vitest';

import { getReminderInstant, getSlotTime } from './slotTime.ts';

test("a reminder fires 30 minutes before the slot in the profile's time zone", () => {
  const instant = getReminderInstant({ date: '2027-01-13', time: '18:00' }, 'Asia/Tokyo');

  expect(instant.toUTC().toISO()).toBe('2027-01-13T08:30:00.000Z');
});

test('the 30 minutes are elapsed time across a daylight saving change', () => {
  const instant = getReminderInstant({ date: '2027-03-28', time: '02:15' }, 'Europe/Lisbon');

  expect(getSlotTime(instant)).toEqual({ date: '2027-03-28', time: '00:45' });
});
