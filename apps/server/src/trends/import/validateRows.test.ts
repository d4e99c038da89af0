import { expect, test } from 'vitest';

import { validateRows } from './validateRows.ts';

function buildRow(overrides, location = 'row 2') {
  const values = {
    platform: 'tiktok',
    format: 'short',
    title: 'Desk resets',
    momentum: '82',
    observedAt: '2027-01-10',
    expiresAt: '2027-06-24',
  };
  return { location, values: { ...values, ...overrides } };
}

test.each([
  ['platform', 'TikTok', 'tiktok'],
  ['format', 'Long video', 'long_video'],
  ['title', ' Desk\u00a0 resets\n', 'Desk resets'],
  ['id', 17, '17'],
  ['momentum', '82,0', 82],
  ['momentum', '82%', 82],
  ['momentum', '8.2E+01', 82],
  ['tags', 'fitness, work from home,', ['fitness', 'work from home']],
  ['tags', '#fitness #vlog#desk', ['fitness', 'vlog', 'desk']],
  ['tags', '{routine,"day in my life"}', ['routine', 'day in my life']],
  ['tags', 'C#; coding; coding', ['C#', 'coding']],
  ['tags', ['#fitness'], ['fitness']],
  ['exampleUrl', 'HTTPS://Example.com/a', 'https://example.com/a'],
])('%s %j is read as %j', (field, value, expected) => {
  const [row] = validateRows([buildRow({ [field]: value })]);

  expect(row.fields[field]).toEqual(expected);
});

test.each([
  ['platform', 'MySpace', 'must be one of instagram, tiktok, youtube, linkedin'],
  ['momentum', '101', 'must be an integer from 0 to 100'],
  ['momentum', '0.82', 'must be an integer from 0 to 100'],
  ['momentum', '1,000', 'must be an integer from 0 to 100'],
  ['observedAt', '03/04/2027', 'is ambiguous'],
  ['expiresAt', '2027-01-09', 'must be later than observedAt'],
  ['exampleUrl', 'http://example.com', 'must be an https:// URL'],
  ['title', 'a\0b', 'must not contain U+0000'],
  ['tags', [1], 'must be text or a list of texts'],
])('%s %j is refused with its location and value', (field, value, message) => {
  expect(() => validateRows([buildRow({ [field]: value })])).toThrow(
    `row 2: ${field} ${JSON.stringify(value)} ${message}`,
  );
});

test('an id above 100 characters is refused with an excerpt', () => {
  expect(() => validateRows([buildRow({ id: 'a'.repeat(101) })])).toThrow(
    /id "a{79}… length must be from 1 to 100/,
  );
});

test('a missing value is named', () => {
  const row = buildRow();
  delete row.values.observedAt;

  expect(() => validateRows([row])).toThrow(/row 2: observedAt is missing$/);
});

test('every invalid row is listed', () => {
  const rows = Array.from({ length: 500 }, (_, index) =>
    buildRow({ momentum: 'x' }, `row ${index}`),
  );

  expect(() => validateRows(rows)).toThrow(/(\n {2}row \d+: momentum "x".*){500}/);
});
