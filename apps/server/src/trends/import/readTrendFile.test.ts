import { truncate } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { writeTemporaryFile } from '../../../../../test/support/trendCommands.ts';

import { readTrendFile } from './readTrendFile.ts';

const HEADER = 'platform,format,title,momentum,observedAt,expiresAt';
const ROW = 'tiktok,short,Café hauls,82,2027-01-10,2027-01-24';
const CSV = `${HEADER}\n${ROW}\n`;
const VALUES = {
  platform: 'tiktok',
  format: 'short',
  title: 'Café hauls',
  momentum: '82',
  observedAt: '2027-01-10',
  expiresAt: '2027-01-24',
};

async function readContent(content, name = 'trends.csv') {
  return readTrendFile(await writeTemporaryFile(name, content));
}

test.each([
  ['a byte-order mark', `\uFEFF${CSV}`],
  ['semicolons', CSV.replaceAll(',', ';')],
  ['tabs', CSV.replaceAll(',', '\t')],
  ['tabs and an empty column', CSV.replaceAll(',', '\t').replace(/format|short/g, '\t$&')],
  ['CRLF', CSV.replaceAll('\n', '\r\n')],
  ['quotes around every cell', CSV.replace(/[^,\n]+/g, '"$&"')],
  ['spaces after delimiters', CSV.replaceAll(',', ', ')],
  ['empty rows', `\n${HEADER}\n,,,,,\n\n${ROW}\n,,,,,\n`],
  ['a title above the header', `Trends; week 2, by platform\n\n${CSV}`],
  ['spelled-out column names', `Platform,FORMAT,Title,Momentum,Observed At,expires_at\n${ROW}`],
  ['a repeated header', `${CSV}${HEADER}`],
])('a CSV file with %s gives the values of a clean one', async (_description, content) => {
  const { rows } = await readContent(content);

  expect(rows).toEqual([{ location: expect.any(String), values: VALUES }]);
});

test.each([
  ['one object', VALUES],
  ['an array', [VALUES]],
  ['a "trends" key', { trends: [VALUES] }],
])('a JSON file can hold %s', async (_description, document) => {
  const { rows } = await readContent(JSON.stringify(document), 'trends.JSON');

  expect(rows).toEqual([{ location: 'record 1', values: VALUES }]);
});

test('a row has the number that a spreadsheet shows', async () => {
  const { rows } = await readContent(`"Title\nin two lines"\n\n${HEADER}\n\n${ROW}`);

  expect(rows[0].location).toBe('row 5');
});

test('an unknown column is reported', async () => {
  const { ignoredNames } = await readContent(`${HEADER},Sumary\n${ROW},Text`);

  expect(ignoredNames).toEqual(['Sumary']);
});

test('a cell beyond the last column is an error', async () => {
  const { rows } = await readContent(`${HEADER},tags\n${ROW},coffee,budget`);

  expect(rows[0].structureError).toMatch('cell 8 ("budget") is beyond the last column');
});

test.each([
  ['Windows-1252', Buffer.from(CSV, 'latin1'), /not UTF-8.*"CSV UTF-8"/],
  ['UTF-16', Buffer.from(`\uFEFF${CSV}`, 'utf16le'), /not UTF-8/],
  ['no header', ROW, /No header/],
  ['no rows', HEADER, /no trends/],
  ['a missing column', CSV.replace('momentum', 'score'), /lacks required columns: momentum/],
  ['a repeated column', `${HEADER},Title\n${ROW},Other`, /two columns for title/],
  ['an unclosed quote', CSV.replace('Café', '"Café'), /not valid CSV/],
  [
    'a quote that absorbs a row',
    CSV.replace('Café', '"Café') + ROW.replace('Café', '27"-screen'),
    /not valid CSV.*quote at line 3/,
  ],
  ['too many rows', HEADER + '\na,,,,,'.repeat(200_001), /200001 rows, and the limit is 200000/],
])('a CSV file with %s is refused with the cause', async (_description, content, message) => {
  await expect(readContent(content)).rejects.toThrow(message);
});

test('invalid JSON is refused', async () => {
  await expect(readContent('[{},]', 'trends.json')).rejects.toThrow('not valid JSON');
});

test('a file above the size limit is refused', async () => {
  const filePath = await writeTemporaryFile('trends.csv', CSV);
  await truncate(filePath, 100_000_001);

  await expect(readTrendFile(filePath)).rejects.toThrow('101 MB, and the limit is 100 MB');
});

test('a missing file is refused with its path', async () => {
  await expect(readTrendFile('missing.csv')).rejects.toThrow(/Cannot read.*missing\.csv/);
});
