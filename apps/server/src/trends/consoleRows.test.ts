import { sql } from 'kysely';
import { afterAll, afterEach, beforeEach, expect, test } from 'vitest';

import { startTestServer } from '../../../../test/support/testServer.ts';
import { deleteAllTrends, fetchFeed } from '../../../../test/support/trends.ts';

const server = await startTestServer();
afterEach(() => deleteAllTrends(server.database));
afterAll(server.close);

beforeEach(async () => {
  await sql`
    insert into trends (platform, format, title, tags, momentum, observed_at, expires_at)
    values ('tiktok', 'short', 'Day-in-my-life in 7 cuts', '{routine,vlog}', 82,
      '2027-01-10T09:00:00Z', '2027-01-24T00:00:00Z')
  `.execute(server.database);
});

function updateTrend(assignments) {
  return sql`update trends set ${sql.raw(assignments)}`.execute(server.database);
}

test('a row inserted in SQL is matched to a niche', async () => {
  const [trend] = await fetchFeed(server, { niche: 'Morning routines' });

  expect(trend.matchedTags).toEqual(['routine']);
});

test('tags updated in SQL are matched to a niche', async () => {
  await updateTrend(`tags = '{FitnessTok}'`);

  const [trend] = await fetchFeed(server, { niche: 'home fitness' });

  expect(trend.matchedTags).toEqual(['FitnessTok']);
});

test('an update on a later day adds an observation', async () => {
  await updateTrend(`momentum = 90, observed_at = '2027-01-11T09:00:00Z'`);

  const [trend] = await fetchFeed(server);

  expect(trend.observations).toEqual([
    { date: '2027-01-10', momentum: 82, viewCount: null },
    { date: '2027-01-11', momentum: 90, viewCount: null },
  ]);
});

test('an update on the same day replaces the observation', async () => {
  await updateTrend('momentum = 90');

  const [trend] = await fetchFeed(server);

  expect(trend.observations).toEqual([{ date: '2027-01-10', momentum: 90, viewCount: null }]);
});

test.each([
  `example_url = 'http://example.com'`,
  `expires_at = 'infinity'`,
  `tags = '{vlog,null}'`,
  `metrics = '{"likeCount": "many"}'`,
  `momentum = 101`,
])('the table refuses %s, which the app could not display', async (assignment) => {
  await expect(updateTrend(assignment)).rejects.toThrow('violates check constraint');
});
