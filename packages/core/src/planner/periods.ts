import { getMonthDates, getWeekDates, getWeekStart } from '../time/calendar.ts';

import type { ScheduledPost } from './scheduledPosts.ts';
import { compareSlotTimes } from './slotTime.ts';

export interface PlannerDay {
  date: string;
  /** Earliest first. */
  posts: ScheduledPost[];
}

/** A week or a month of the Planner. */
export interface PlannerPeriod {
  days: PlannerDay[];
  /** Counts every post of the period, posted or not. */
  postCount: number;
  postedCount: number;
}

function buildPeriod(dates: string[], posts: readonly ScheduledPost[]): PlannerPeriod {
  const dateSet = new Set(dates);
  const periodPosts = posts.filter((post) => dateSet.has(post.date)).sort(compareSlotTimes);

  return {
    days: dates.map((date) => ({ date, posts: periodPosts.filter((post) => post.date === date) })),
    postCount: periodPosts.length,
    postedCount: periodPosts.filter((post) => post.posted).length,
  };
}

/** Monday to Sunday of the week that contains `date`. */
export function buildWeek(date: string, posts: readonly ScheduledPost[]): PlannerPeriod {
  return buildPeriod(getWeekDates(date), posts);
}

export function buildMonth(date: string, posts: readonly ScheduledPost[]): PlannerPeriod {
  return buildPeriod(getMonthDates(date), posts);
}

/** Rows of seven cells from Monday. A cell is undefined if its date is outside `month`. */
export function getCalendarRows(month: PlannerPeriod): (PlannerDay | undefined)[][] {
  const daysByDate = new Map(month.days.map((day) => [day.date, day]));
  const weekStarts = new Set(month.days.map((day) => getWeekStart(day.date)));

  return Array.from(weekStarts, (weekStart) =>
    getWeekDates(weekStart).map((date) => daysByDate.get(date)),
  );
}
