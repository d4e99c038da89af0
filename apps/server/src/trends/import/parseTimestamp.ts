import { DateTime } from 'luxon';

type TimestampResult = { timestamp: string } | { error: string };

const OPTIONS = { zone: 'utc', locale: 'en-US' };
const YEAR_RANGE = { min: 1971, max: 9998 };

// "yy" also reads four digits. Dates with dots are day-first in every locale that writes them.
const DATE_PARSERS = [
  ...['yyyy-M-d', 'yyyy/M/d', 'yyyy.M.d', 'yyyyMMdd'],
  ...['d/M/yy', 'M/d/yy', 'd-M-yyyy', 'M-d-yyyy', 'd.M.yy'],
  ...['d MMM yy', 'd MMMM yy', 'MMM d yy', 'MMMM d yy'],
].map((format) => DateTime.buildFormatParser(format, OPTIONS));

const TIME_PATTERN =
  /(?:T|,? (?:at )?)(?<hour>\d{1,2})(?<minutesAndSeconds>:\d\d(?::\d\d(?:\.\d+)?)?) ?(?<meridiem>[AP]M)? ?(?:Z|UTC|GMT)?(?<offset>[+-]\d\d(?::?\d\d)?)?$/i;

/** Reduces "Thu, March 4th, 2027" to "March 4 2027", and "4-Mar-27" to "4 Mar 27". */
function normalizeSpelledDate(text: string): string {
  return text
    .replace(/^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(?:st|nd|rd|th)\b|\bof\b/gi, '')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
}

/** Every ISO date that `text` can denote. */
function listPossibleDates(text: string): string[] {
  if (/^\d{4}-\d\d-\d\d$/.test(text)) return [text];

  const dateText = /[a-z]/i.test(text) ? normalizeSpelledDate(text) : text;
  const dates = DATE_PARSERS.flatMap(
    (parser) => DateTime.fromFormatParser(dateText, parser, OPTIONS).toISODate() ?? [],
  );
  return [...new Set(dates)];
}

/** The time at the end of `text` in ISO form, or midnight if there is none. */
function extractIsoTime(text: string): string {
  const groups = TIME_PATTERN.exec(text)?.groups;
  if (!groups) return '00:00';

  const { minutesAndSeconds, meridiem, offset = '' } = groups;
  let hour = Number(groups.hour);
  if (meridiem?.toUpperCase() === 'AM' && hour === 12) hour = 0;
  if (meridiem?.toUpperCase() === 'PM' && hour < 12) hour += 12;
  return `${String(hour).padStart(2, '0')}${minutesAndSeconds}${offset}`;
}

/** Parses a date with an optional time. Without an offset, the time is UTC. */
export function parseTimestamp(input: string): TimestampResult {
  const text = input.replace(/\s+/g, ' ');

  const dates = listPossibleDates(text.replace(TIME_PATTERN, ''));
  if (dates.length > 1) {
    return { error: `is ambiguous, as day or month may come first; write ${dates.join(' or ')}` };
  }

  const dateTime = DateTime.fromISO(`${dates[0]}T${extractIsoTime(text)}`, OPTIONS);
  if (!dateTime.isValid) {
    return { error: 'must be a date such as 2027-03-04, 4 March 2027 or 2027-03-04T09:00:00Z' };
  }
  if (dateTime.year < YEAR_RANGE.min || dateTime.year > YEAR_RANGE.max) {
    return { error: `must have a year from ${YEAR_RANGE.min} to ${YEAR_RANGE.max}` };
  }
  return { timestamp: dateTime.toISO() };
}
