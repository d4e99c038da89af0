import { afterAll, afterEach, expect, test } from 'vitest';

import { buildTrend } from '../../test/support/builders.ts';
import { startTestServer } from '../../test/support/testServer.ts';
import { deleteAllTrends, fetchFeed, insertTrends } from '../../test/support/trends.ts';

import { refreshSampleTrends } from './sampleTrends.ts';

const server = await startTestServer();
afterEach(() => deleteAllTrends(server.database));
afterAll(server.close);

test('the home fitness feed starts with the desk resets sample', async () => {
  await refreshSampleTrends(server.database, server.getNow());

  const [trend] = await fetchFeed(server, { niche: 'home fitness' });

  expect(trend).toMatchObject({ title: 'Five-minute desk resets', momentum: 94, source: 'sample' });
});

test('a refresh replaces the history of an earlier refresh', async () => {
  await refreshSampleTrends(server.database, server.getNow().minus({ days: 20 }));
  await refreshSampleTrends(server.database, server.getNow());

  const [trend] = await fetchFeed(server);

  expect(trend.observations).toHaveLength(7);
});

test('a refresh keeps a curated trend that has the title of a sample', async () => {
  const curatedTrend = buildTrend({ title: 'Five-minute desk resets' });
  await insertTrends(server.database, [curatedTrend]);

  await refreshSampleTrends(server.database, server.getNow());

  expect(await fetchFeed(server)).toContainEqual(curatedTrend);
});
