import path from 'node:path';

import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { startTestServer } from '../../../../../test/support/testServer.ts';
import { runTrendCommand, writeTemporaryFile } from '../../../../../test/support/trendCommands.ts';
import { deleteAllTrends, fetchFeed } from '../../../../../test/support/trends.ts';

import { formatImportReport, importTrends } from './importTrends.ts';

const EXAMPLES_DIRECTORY = path.join(import.meta.dirname, '../../../../../docs/examples');
const RECORD = {
  platform: 'tiktok',
  format: 'short',
  title: 'Day-in-my-life in 7 cuts',
  tags: ['routine', 'vlog'],
  momentum: 82,
  observedAt: '2027-01-10T09:00:00.000Z',
  expiresAt: '2027-01-24T00:00:00.000Z',
};
const NEXT_DAY_RECORD = { ...RECORD, momentum: 90, observedAt: '2027-01-11T09:00:00.000Z' };
const BOTH_OBSERVATIONS = [
  { date: '2027-01-10', momentum: 82 },
  { date: '2027-01-11', momentum: 90 },
];

const server = await startTestServer();
afterEach(() => deleteAllTrends(server.database));
afterAll(server.close);

async function importRecords(records) {
  const filePath = await writeTemporaryFile('trends.json', JSON.stringify(records));
  return importTrends(server.database, { filePath, isDryRun: false }, server.getNow());
}

test('a record without id, summary or hook pattern reaches the feed', async () => {
  await importRecords(RECORD);

  expect(await fetchFeed(server)).toMatchObject([
    { ...RECORD, summary: '', hookPattern: '', source: 'curated' },
  ]);
});

test('importing a later day updates the trend and extends its history', async () => {
  await importRecords(RECORD);

  await importRecords(NEXT_DAY_RECORD);

  expect(await fetchFeed(server)).toMatchObject([
    { momentum: 90, observations: BOTH_OBSERVATIONS },
  ]);
});

test('a row inserted in SQL is updated by a record with its platform and title', async () => {
  await server.database.insertInto('trends').values(RECORD).execute();

  const report = await importRecords({ ...RECORD, title: 'day-in-my-life  in 7 CUTS' });

  expect(report).toMatchObject({ addedCount: 0, updatedCount: 1 });
});

test('the same title on another platform is another trend', async () => {
  const report = await importRecords([RECORD, { ...RECORD, platform: 'instagram' }]);

  expect(report.addedCount).toBe(2);
});

test('an explicit id lets a title change', async () => {
  await importRecords({ ...RECORD, id: 'cuts' });

  await importRecords({ ...RECORD, id: 'cuts', title: 'Seven cuts' });

  expect(await fetchFeed(server)).toMatchObject([{ id: 'cuts', title: 'Seven cuts' }]);
});

test('rows of one trend on several days become its history', async () => {
  await importRecords([NEXT_DAY_RECORD, RECORD, RECORD]);

  expect(await fetchFeed(server)).toMatchObject([
    { momentum: 90, observations: BOTH_OBSERVATIONS },
  ]);
});

test('different rows for one trend and day are refused', async () => {
  await expect(importRecords([RECORD, { ...RECORD, momentum: 5 }])).rejects.toThrow(
    /record 2: .* is the trend of record 1/,
  );
});

test('one invalid row keeps the valid ones from being imported', async () => {
  await expect(importRecords([RECORD, { ...RECORD, format: 'story' }])).rejects.toThrow('record 2');

  expect(await fetchFeed(server)).toEqual([]);
});

test('the report lists rows that have already expired', async () => {
  const dates = { observedAt: '2025-05-02T09:00:00Z', expiresAt: '2025-05-16T00:00:00Z' };

  const report = await importRecords([RECORD, { ...RECORD, ...dates, title: 'Old' }]);

  expect(formatImportReport(report).split('\n')).toEqual([
    'Imported: 2 added, 0 updated.',
    'Already expired, so not shown to creators: 1',
    '  record 2: "Old" expired at 2025-05-16T00:00:00.000Z',
  ]);
});

describe('the command', () => {
  function runImport(commandArguments, environment) {
    return runTrendCommand('import', commandArguments, {
      DATABASE_URL: server.databaseUrl,
      INIT_CWD: EXAMPLES_DIRECTORY,
      ...environment,
    });
  }

  test.each([
    ['trends.csv', 4],
    ['trends.json', 2],
  ])('imports the example %s from the directory of the caller', async (fileName, trendCount) => {
    const { exitCode, stdout } = await runImport([fileName]);

    expect(exitCode).toBe(0);
    expect(stdout).toMatch(`Imported: ${trendCount} added, 0 updated.`);
  });

  test.each([
    ['as an argument', ['trends.csv', '--dry-run'], {}],
    ['through npm', ['trends.csv'], { npm_config_dry_run: 'true' }],
  ])('writes nothing with --dry-run %s', async (_description, commandArguments, environment) => {
    const { stdout } = await runImport(commandArguments, environment);

    expect(stdout).toMatch('Dry run: 4 to add, 0 to update.');
    expect(await server.database.selectFrom('trends').select('id').execute()).toEqual([]);
  });

  test('refuses a misspelled option', async () => {
    expect(await runImport(['trends.csv', '--dryrun'])).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^Usage/),
    });
  });
});
