import { DateTime } from 'luxon';

import { addDays, getIsoDate, getWeekOffset, getWeekStart, parseDate } from './calendar.ts';

/** `format` is a Luxon format string. The default gives "24 Jan". */
export function formatDate(date: string, format = 'd LLL'): string {
  return parseDate(date).toFormat(format);
}

/** "Wednesday 13 January". */
export function formatLongDate(date: string): string {
  return formatDate(date, 'cccc d LLLL');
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

/** "This week", "Next week", "Last week", "In 3 weeks" or "3 weeks ago". */
export function formatRelativeWeek(date: string, today: string): string {
  const weekOffset = getWeekOffset(today, date);
  if (weekOffset === 0) return 'This week';
  if (weekOffset === 1) return 'Next week';
  if (weekOffset === -1) return 'Last week';
  return weekOffset > 0 ? `In ${weekOffset} weeks` : `${-weekOffset} weeks ago`;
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
