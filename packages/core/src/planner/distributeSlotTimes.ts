import type { DateTime } from 'luxon';

import type { SlotTime } from '../records/slot.ts';

import type { PlannerPeriod } from './periods.ts';
import { compareSlotTimes } from './slotTime.ts';
import { filterFreeTimes } from './usualTimes.ts';

interface DayCapacity {
  index: number;
  date: string;
  postCount: number;
  freeTimes: string[];
}

/** The number of days from `day` to the nearest day with a post, or `days.length` without one. */
function getDistanceToPost(day: DayCapacity, days: DayCapacity[]): number {
  const distances = days
    .filter((other) => other.postCount > 0)
    .map((other) => Math.abs(other.index - day.index));
  return Math.min(days.length, ...distances);
}

/** Prefers the fewest posts, then the greatest distance to another post, then the earliest day. */
function selectDay(days: DayCapacity[]): DayCapacity | undefined {
  return days
    .filter((day) => day.freeTimes.length > 0)
    .sort(
      (left, right) =>
        left.postCount - right.postCount ||
        getDistanceToPost(right, days) - getDistanceToPost(left, days) ||
        left.index - right.index,
    )[0];
}

/** Up to `count` free, future `usualTimes` spread over `week`, earliest first. */
export function distributeSlotTimes(
  week: PlannerPeriod,
  { count, usualTimes, now }: { count: number; usualTimes: string[]; now: DateTime },
): SlotTime[] {
  const days = week.days.map(({ date, posts }, index) => ({
    index,
    date,
    postCount: posts.length,
    freeTimes: filterFreeTimes(usualTimes, { date, slots: posts, now }),
  }));

  const slotTimes: SlotTime[] = [];
  while (slotTimes.length < count) {
    const day = selectDay(days);
    const time = day?.freeTimes.shift();
    if (!day || !time) break;

    day.postCount += 1;
    slotTimes.push({ date: day.date, time });
  }
  return slotTimes.sort(compareSlotTimes);
}
