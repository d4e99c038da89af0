import { DateTime } from 'luxon';

import { compareStrings } from '../records/recordFields.ts';
import type { SlotTime } from '../records/slot.ts';
import { getIsoDate } from '../time/calendar.ts';

export const REMINDER_LEAD_MINUTES = 30;

/** The wall-clock date and time of `dateTime` in its own time zone. */
export function getSlotTime(dateTime: DateTime): SlotTime {
  const time = [dateTime.hour, dateTime.minute].map((part) => String(part).padStart(2, '0'));
  return { date: getIsoDate(dateTime), time: time.join(':') };
}

export function compareSlotTimes(left: SlotTime, right: SlotTime): number {
  return compareStrings(left.date, right.date) || compareStrings(left.time, right.time);
}

/** `now` must be in the profile's time zone. */
export function isInPast(slotTime: SlotTime, now: DateTime): boolean {
  return compareSlotTimes(slotTime, getSlotTime(now)) < 0;
}

export function getReminderInstant({ date, time }: SlotTime, timeZone: string): DateTime {
  return DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).minus({
    minutes: REMINDER_LEAD_MINUTES,
  });
}
