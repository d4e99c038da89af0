import { DateTime } from 'luxon';
import { afterAll, afterEach, expect, test } from 'vitest';

import { buildTrend } from '../../../../../test/support/builders.ts';
import { TEST_NOW } from '../../../../../test/support/testClock.ts';
import { openTestDatabase } from '../../../../../test/support/testDatabase.ts';
import { deleteAllTrends, insertTrends } from '../../../../../test/support/trends.ts';

import { deleteExpiredData } from './retention.ts';

const now = DateTime.fromISO(TEST_NOW, { zone: 'utc' });

const { database, close } = await openTestDatabase();
afterEach(() => deleteAllTrends(database));
afterAll(close);

function buildObservation(ageDays) {
  return { date: now.minus({ days: ageDays }).toISODate(), momentum: 50, viewCount: 100 };
}

function selectObservations() {
  return database.selectFrom('trendObservations').selectAll().execute();
}

test.each([
  { source: 'youtube', daysSinceExpiry: -1, deletedCount: 0 },
  { source: 'youtube', daysSinceExpiry: 0, deletedCount: 1 },
  { source: 'curated', daysSinceExpiry: 27, deletedCount: 0 },
  { source: 'curated', daysSinceExpiry: 28, deletedCount: 1 },
])(
  '$daysSinceExpiry days after expiry, $deletedCount $source trends are deleted',
  async ({ source, daysSinceExpiry, deletedCount }) => {
    const expiresAt = now.minus({ days: daysSinceExpiry }).toISO();
    await insertTrends(database, [buildTrend({ source, expiresAt })]);

    expect(await deleteExpiredData(database, now)).toBe(deletedCount);
  },
);

test('observations are deleted with their trend', async () => {
  const observations = [buildObservation(1)];
  await insertTrends(database, [
    buildTrend({ source: 'tiktok', expiresAt: TEST_NOW, observations }),
  ]);

  await deleteExpiredData(database, now);

  expect(await selectObservations()).toEqual([]);
});

test.each([
  ['youtube', 1],
  ['curated', 2],
])('a live %s trend keeps %i of its observations aged 27 and 28 days', async (source, count) => {
  await insertTrends(database, [
    buildTrend({ source, observations: [28, 27].map(buildObservation) }),
  ]);

  await deleteExpiredData(database, now);

  expect(await selectObservations()).toHaveLength(count);
});
