import { afterAll, beforeEach, expect, test } from 'vitest';

import { buildWatchItem } from '../../../../../../test/support/builders.ts';
import {
  buildTiktokHashtag,
  createTiktokHandler,
  resetCollectorState,
  runCollectors,
  startTiktokServer,
} from '../../../../../../test/support/collectors.ts';
import { NO_RESPONSE } from '../../../../../../test/support/platformServer.ts';
import { startTestServer } from '../../../../../../test/support/testServer.ts';
import { createCreator, fetchFeed } from '../../../../../../test/support/trends.ts';

import { findCategory } from './categories.ts';

const IN_BOTH_LISTS = { ALL: [buildTiktokHashtag()], EXERCISE_AND_FITNESS: [buildTiktokHashtag()] };

const server = await startTestServer();
afterAll(server.close);
beforeEach(async () => {
  await resetCollectorState(server);
  await createCreator(server, { niche: 'home fitness' });
});

async function collectFrom(handleRequest, settings) {
  const { environment, requests } = await startTiktokServer(handleRequest);
  const result = await runCollectors(server, { ...environment, ...settings });
  return { ...result, requests, trends: await fetchFeed(server) };
}

async function collectHashtag(overrides) {
  const handleRequest = createTiktokHandler({
    EXERCISE_AND_FITNESS: [buildTiktokHashtag(overrides)],
  });
  return (await collectFrom(handleRequest)).trends;
}

test('a hashtag of the category of a niche becomes a matching trend', async () => {
  expect(await collectHashtag()).toMatchObject([
    {
      source: 'tiktok',
      title: '#stairclimb',
      summary:
        'No. 10 among TikTok’s trending hashtags for exercise and fitness this week, up 4 places.',
      matchedTags: ['fitness'],
      exampleUrl: 'https://www.tiktok.com/tag/stairclimb',
      metrics: { viewCount: 5_200_000, postCount: 3_100, rank: 10 },
    },
  ]);
});

test('a request carries the credentials and the country', async () => {
  const { requests } = await collectFrom(createTiktokHandler({}), { TIKTOK_COUNTRY_CODE: 'PT' });

  expect(requests[0]).toMatchObject({
    path: '/discovery/trending_list/',
    headers: { 'access-token': 'test-token' },
    query: {
      advertiser_id: '42',
      discovery_type: 'HASHTAG',
      country_code: 'PT',
      date_range: '7DAY',
    },
  });
});

test.each([
  ['easy recipes', 'COOKING'],
  ['travel photography', 'PHOTOGRAPHY'],
  ['video games', 'VIDEO_GAMES'],
  ['falconry', undefined],
])('the niche "%s" has the category %s', (niche, expected) => {
  expect(findCategory(niche.split(' '))?.name).toBe(expected);
});

test('each category is requested once for all of its niches', async () => {
  await createCreator(server, { niche: 'yoga' });

  const { requests } = await collectFrom(createTiktokHandler({}));

  expect(requests.map(({ query }) => query.category_name)).toEqual(['ALL', 'EXERCISE_AND_FITNESS']);
});

test('all 200 hashtags of the unpaged platform list are stored', async () => {
  const hashtags = Array.from({ length: 200 }, (_, index) =>
    buildTiktokHashtag({ hashtag_id: `${index}` }),
  );

  expect((await collectFrom(createTiktokHandler({ ALL: hashtags }))).output).toMatch(
    'TikTok: 200 added',
  );
});

test('a creator of another niche receives only the platform-wide trend', async () => {
  await collectFrom(createTiktokHandler(IN_BOTH_LISTS));

  expect(await fetchFeed(server, { niche: 'chess' })).toMatchObject([{ tags: ['stairclimb'] }]);
});

test('a hashtag in both lists appears once, as a niche match', async () => {
  const { trends } = await collectFrom(createTiktokHandler(IN_BOTH_LISTS));

  expect(trends).toMatchObject([{ matchedTags: ['fitness'] }]);
});

test('a watched platform-wide hashtag stays when the niche gets its own copy', async () => {
  await collectFrom(createTiktokHandler(IN_BOTH_LISTS));
  const watch = [buildWatchItem({ kind: 'trend', trendId: 'tiktok:7001', keyword: null })];

  expect((await fetchFeed(server, { watch })).map(({ id }) => id)).toContain('tiktok:7001');
});

test.each([
  ['1', 100],
  ['10', 79],
  ['50', 51],
  ['200', 0],
])('rank %s gives momentum %i', async (rank, momentum) => {
  expect(await collectHashtag({ rank_position: rank })).toMatchObject([{ momentum }]);
});

test('recent days with a rank become the history, which ends at the momentum', async () => {
  const [trend] = await collectHashtag({
    trending_history: [
      { date: '2027-01-11', rank_position_daily: '1', views_daily: 900 },
      { date: '2027-01-10', rank_position_daily: null, views_daily: null },
      { date: '2027-01-09', rank_position_daily: '50', views_daily: null },
      { date: '2026-12-14', rank_position_daily: '90', views_daily: 10 },
    ],
  });

  expect(trend).toMatchObject({
    momentum: 100,
    observations: [
      { date: '2027-01-09', momentum: 51, viewCount: null },
      { date: '2027-01-11', momentum: 100, viewCount: 900 },
    ],
  });
});

test('missing figures stay unknown', async () => {
  const [trend] = await collectHashtag({
    views: null,
    posts: undefined,
    rank_change: undefined,
    trending_history: null,
  });

  expect(trend.metrics).toEqual({ rank: 10 });
});

test.each([{ hashtag_name: 'fyp' }, { hashtag_name: undefined }, { rank_position: null }])(
  'a hashtag with %o is skipped',
  async (overrides) => {
    expect(await collectHashtag(overrides)).toEqual([]);
  },
);

test('an empty reply is no failure', async () => {
  expect(await collectFrom(() => ({ body: { code: 0, data: {} } }))).toMatchObject({
    failedSources: [],
    trends: [],
  });
});

test('an exhausted request quota defers the remaining queries', async () => {
  expect(await collectFrom(() => ({ body: { code: 40_100 } }))).toMatchObject({
    requests: [expect.anything()],
    failedSources: [],
    output: expect.stringContaining('2 deferred'),
  });
});

test('an expired token, reported with HTTP 200, stops the source', async () => {
  expect(await collectFrom(() => ({ body: { code: 40_105 } }))).toMatchObject({
    requests: [expect.anything()],
    failedSources: ['tiktok'],
    output: expect.stringContaining('TIKTOK_ACCESS_TOKEN was refused'),
  });
});

test('a timeout fails the source', async () => {
  expect(await collectFrom(() => NO_RESPONSE, { COLLECTOR_TIMEOUT_MS: '50' })).toMatchObject({
    failedSources: ['tiktok'],
    output: expect.stringContaining('No response within 50 ms'),
  });
});
