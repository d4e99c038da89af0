import { expect, test } from 'vitest';

import { parseTimestamp } from './parseTimestamp.ts';

test.each([
  ...['2027-03-14', '2027/3/14', '20270314', '14/03/2027', '3/14/27', '14-03-2027', '14.03.2027'],
  ...['14 March 2027', 'Sunday, March 14th, 2027', '14-Mar-27', 'mar. 14 2027'],
])('the date "%s" is midnight UTC', (text) => {
  expect(parseTimestamp(text)).toEqual({ timestamp: '2027-03-14T00:00:00.000Z' });
});

test.each([
  ['2027-03-14T09:00:00Z', '09:00'],
  ['2027-03-14T09:00:00.000+02:00', '07:00'],
  ['2027-03-14 09:00:00-05', '14:00'],
  ['2027-03-14 9:30', '09:30'],
  ['3/14/2027 9:30\u202fPM', '21:30'],
  ['March 14, 2027 at 12:15 am', '00:15'],
  ['Sun, 14 Mar 2027 12:00:00 GMT', '12:00'],
])('"%s" is %s UTC', (text, expectedTime) => {
  expect(parseTimestamp(text)).toEqual({ timestamp: `2027-03-14T${expectedTime}:00.000Z` });
});

test('an ambiguous date gets both readings as the fix', () => {
  expect(parseTimestamp('03/04/2027').error).toMatch(/ambiguous.*2027-04-03 or 2027-03-04/);
});

test('a date whose day equals its month is not ambiguous', () => {
  expect(parseTimestamp('03/03/2027')).toEqual({ timestamp: '2027-03-03T00:00:00.000Z' });
});

test.each([
  '2027-02-30',
  '2027-03-14 25:00',
  '14 March',
  'March 2027',
  '46460',
  '2027-03-14 9:00 EST',
])('"%s" is refused', (text) => {
  expect(parseTimestamp(text).error).toMatch('must be a date');
});

test('a year that the table refuses is refused', () => {
  expect(parseTimestamp('0027-03-14').error).toMatch('must have a year from');
});
