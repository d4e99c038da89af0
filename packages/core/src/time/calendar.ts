import { DateTime } from 'luxon';

// Calendar arithmetic runs on ISO dates in UTC, where every day has 24 hours. With this locale,
// Luxon formats in English without calling `Intl`.
export function parseDate(date: string): DateTime {
  return DateTime.fromISO(date, { zone: 'utc', locale: 'en-US' });
}

/** The ISO date of `dateTime` in its own time zone. */
export function getIsoDate(dateTime: DateTime): string {
  const date = dateTime.toISODate();
  if (date === null) throw new RangeError(`dateTime is invalid: ${dateTime.invalidReason}`);
  return date;
}

export function addDays(date: string, dayCount: number): string {
  return getIsoDate(parseDate(date).plus({ days: dayCount }));
}

/** The Monday of the week that contains `date`, in every locale. */
export function getWeekStart(date: string): string {
  return getIsoDate(parseDate(date).startOf('week'));
}

/** Monday to Sunday of the week that contains `date`. */
export function getWeekDates(date: string): string[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: 7 }, (_, index) => addDays(weekStart, index));
}

/** The number of weeks from the week of `fromDate` to the week of `toDate`. */
export function getWeekOffset(fromDate: string, toDate: string): number {
  return parseDate(getWeekStart(toDate)).diff(parseDate(getWeekStart(fromDate)), 'weeks').weeks;
}

/** The first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: string, monthOffset = 0): string {
  return getIsoDate(parseDate(date).startOf('month').plus({ months: monthOffset }));
}

/** Every date of the month that contains `date`. */
export function getMonthDates(date: string): string[] {
  const monthStart = getMonthStart(date);
  const dayCount = parseDate(date).endOf('month').day;
  return Array.from({ length: dayCount }, (_, index) => addDays(monthStart, index));
}
