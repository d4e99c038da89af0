import { DateTime } from 'luxon';

import { addDays, getIsoDate, getWeekStart, parseDate } from './calendar.ts';

/** `format` is a Luxon format string. The default gives "24 Jan". */
export function formatDate(date: string, format = 'd LLL'): string {
  return parseDate(date).toFormat(format);
}

function formatDateWithOtherYear(date: string, today: string): string {
  return formatDate(date, parseDate(date).year === parseDate(today).year ? 'd LLL' : 'd LLL yyyy');
}

/** "Wed" in the current week, and "20 Jan" outside it. */
export function formatDay(date: string, today: string): string {
  const isInCurrentWeek = getWeekStart(date) === getWeekStart(today);
  return isInCurrentWeek ? formatDate(date, 'ccc') : formatDateWithOtherYear(date, today);
}

/** "11 – 17 Jan", or "28 Dec – 3 Jan" across two months. */
export function formatWeekRange(weekStart: string, monthFormat: 'LLL' | 'LLLL' = 'LLL'): string {
  const weekEnd = addDays(weekStart, 6);
  if (parseDate(weekStart).month !== parseDate(weekEnd).month) {
    return `${formatDate(weekStart)} – ${formatDate(weekEnd)}`;
  }
  return `${formatDate(weekStart, 'd')} – ${formatDate(weekEnd, `d ${monthFormat}`)}`;
}

/** Formats an HH:mm time as "18:00" or "6:00 PM". */
export function formatClockTime(time: string, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;

  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "just now", "12 min ago", "3 h ago", "yesterday", or the date in the time zone of `now`. */
export function formatAge(timestamp: string, now: DateTime): string {
  const minuteCount = Math.floor((now.toMillis() - Date.parse(timestamp)) / 60_000);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (minuteCount < 24 * 60) return `${Math.floor(minuteCount / 60)} h ago`;

  const today = getIsoDate(now);
  const date = getIsoDate(DateTime.fromISO(timestamp, { zone: now.zone }));
  return date === addDays(today, -1) ? 'yesterday' : formatDateWithOtherYear(date, today);
}

/** "America/New_York" becomes "New York". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
