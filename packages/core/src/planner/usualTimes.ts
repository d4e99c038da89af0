import type { DateTime } from 'luxon';

import type { SlotTime } from '../records/slot.ts';
import { addDays, getIsoDate } from '../time/calendar.ts';

import { isInPast } from './slotTime.ts';

const DEFAULT_TIMES = ['18:00', '12:00', '08:30'] as const;

/** The creator's three most frequent slot times, most frequent first, completed by defaults. */
export function getUsualTimes(slots: readonly SlotTime[]): string[] {
  const counts = new Map<string, number>(DEFAULT_TIMES.map((time) => [time, 0]));
  for (const { time } of slots) counts.set(time, (counts.get(time) ?? 0) + 1);

  return Array.from(counts)
    .sort(([, left], [, right]) => right - left)
    .slice(0, DEFAULT_TIMES.length)
    .map(([time]) => time);
}

/** The most frequent time, on the first day where it is in the future and no slot exists. */
export function suggestSlotTime(slots: readonly SlotTime[], now: DateTime): SlotTime {
  const [time = DEFAULT_TIMES[0]] = getUsualTimes(slots);
  const occupiedDates = new Set(slots.map((slot) => slot.date));

  let date = getIsoDate(now);
  while (occupiedDates.has(date) || isInPast({ date, time }, now)) date = addDays(date, 1);
  return { date, time };
}

/** The `times` that are neither past nor occupied by one of `slots` on `date`. */
export function filterFreeTimes(
  times: readonly string[],
  { date, slots, now }: { date: string; slots: readonly SlotTime[]; now: DateTime },
): string[] {
  const occupiedTimes = slots.filter((slot) => slot.date === date).map((slot) => slot.time);
  return times.filter((time) => !occupiedTimes.includes(time) && !isInPast({ date, time }, now));
}
