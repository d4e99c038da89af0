import { trendFeedSchema } from '@creator-planner/core/api/trends';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { buildProfile, buildTrend, buildWatchItem } from '../../../../test/support/builders.ts';
import { TEST_NOW } from '../../../../test/support/testClock.ts';
import { startTestServer } from '../../../../test/support/testServer.ts';
import { deleteAllTrends, fetchFeed, insertTrends } from '../../../../test/support/trends.ts';

const server = await startTestServer();
afterEach(() => deleteAllTrends(server.database));
afterAll(server.close);

async function fetchFeedIds(options) {
  return (await fetchFeed(server, options)).map(({ id }) => id);
}

function buildTrendWatchItem(trendId) {
  return buildWatchItem({ kind: 'trend', trendId, keyword: null });
}

test('the feed requires a session', async () => {
  expect((await server.sendRequest('GET', '/v1/trends')).status).toBe(401);
});

test('a creator without a profile gets an empty feed', async () => {
  await insertTrends(server.database, [buildTrend()]);
  const device = await server.signIn();

  expect((await device.sendRequest('GET', '/v1/trends')).body).toEqual({ trends: [] });
});

test('a trend arrives with every field of the contract', async () => {
  const trend = buildTrend({
    summary: 'Stretches at a desk.',
    hookPattern: 'If you [habit], do this',
    source: 'tiktok',
    exampleUrl: 'https://www.tiktok.com/tag/deskreset',
    metrics: { viewCount: 5_000_000_000, rank: 3 },
    observations: [
      { date: '2027-01-02', momentum: 40, viewCount: null },
      { date: '2027-01-03', momentum: 50, viewCount: 5_000_000_000 },
    ],
  });
  await insertTrends(server.database, [trend]);

  expect(trendFeedSchema.parse({ trends: await fetchFeed(server) }).trends).toEqual([trend]);
});

test.each([
  ['has expired', { expiresAt: TEST_NOW }],
  ['is on another platform', { platform: 'linkedin' }],
  ['was collected for another niche', { nicheKey: 'another-niche' }],
])('a matching, watched trend is left out if it %s', async (_reason, overrides) => {
  const trend = buildTrend({ tags: ['fitness'], ...overrides });
  await insertTrends(server.database, [trend]);
  const watch = [buildTrendWatchItem(trend.id), buildWatchItem({ keyword: 'desk' })];

  expect(await fetchFeed(server, { watch })).toEqual([]);
});

test('matches come before other trends, each by momentum', async () => {
  await insertTrends(server.database, [
    buildTrend({ id: 'other-low', momentum: 5 }),
    buildTrend({ id: 'other-high', momentum: 99 }),
    buildTrend({ id: 'keyword', momentum: 10, title: 'Myth or fact?' }),
    buildTrend({ id: 'watched', momentum: 20 }),
    buildTrend({ id: 'niche', momentum: 30, tags: ['fitness'] }),
  ]);
  const watch = [buildTrendWatchItem('watched'), buildWatchItem({ keyword: 'myth' })];

  const ids = await fetchFeedIds({ watch });

  expect(ids).toEqual(['niche', 'watched', 'keyword', 'other-high', 'other-low']);
});

describe('with more trends than the feed holds', () => {
  async function insertWithPopularTrends(overrides, popularOverrides) {
    await insertTrends(server.database, [
      buildTrend({ id: 'low', momentum: 1, ...overrides }),
      ...Array.from({ length: 200 }, () => buildTrend({ momentum: 90, ...popularOverrides })),
    ]);
  }

  test('the feed is bounded even if every trend matches', async () => {
    await insertWithPopularTrends({}, { tags: ['fitness'] });

    expect(await fetchFeed(server)).toHaveLength(40);
  });

  test.each([
    ['niche match', { tags: ['fitness'] }],
    ['trend that is alone on its platform', { platform: 'instagram' }],
    ['trend that is alone in its format', { format: 'carousel' }],
  ])('a low-momentum %s is included', async (_description, overrides) => {
    await insertWithPopularTrends(overrides);

    expect(await fetchFeedIds()).toContain('low');
  });

  test('a low-momentum watched trend is included', async () => {
    await insertWithPopularTrends();

    expect(await fetchFeedIds({ watch: [buildTrendWatchItem('low')] })).toContain('low');
  });

  test('a common keyword does not displace the match of a rare one', async () => {
    await insertWithPopularTrends({ title: 'Myth or fact?' });
    const watch = ['desk', 'myth'].map((keyword) => buildWatchItem({ keyword }));

    expect(await fetchFeedIds({ watch })).toContain('low');
  });

  test.each([
    ['IN-MY-LI', { title: 'Day-in-my-life in 7 cuts' }],
    ['vlog', { tags: ['MiniVlogs'] }],
    ['nobody tells', { hookPattern: 'Nobody tells you about [topic]' }],
    ['ЙОГА', { title: 'Утренняя йога' }],
    ['健身', { title: '居家健身教程' }],
    ['5k', { title: 'Couch to 5K' }],
    ['1%', { title: 'Get 1% better' }],
    ['a\\b', { title: 'A\\B tests' }],
  ])('the keyword "%s" includes %o', async (keyword, overrides) => {
    await insertWithPopularTrends(overrides);

    expect(await fetchFeedIds({ watch: [buildWatchItem({ keyword })] })).toContain('low');
  });

  test.each([
    ['my%fact', { title: 'Myth or fact?' }],
    ['m_th', { title: 'Myth or fact?' }],
    ['myth fact', { tags: ['myth', 'fact'] }],
    ['myth', { summary: 'A myth a day.' }],
  ])('the keyword "%s" does not include %o', async (keyword, overrides) => {
    await insertWithPopularTrends(overrides);

    expect(await fetchFeedIds({ watch: [buildWatchItem({ keyword })] })).not.toContain('low');
  });
});

test('matches far below the top trends are found through the indexes', async () => {
  await insertTrends(server.database, [
    buildTrend({ id: 'niche', momentum: 3, tags: ['fitnesstok'] }),
    buildTrend({ id: 'long-keyword', momentum: 2, title: 'Myth or fact?' }),
    buildTrend({ id: 'short-keyword', momentum: 1, title: 'Couch to 5K' }),
    ...Array.from({ length: 2_000 }, () => buildTrend({ momentum: 90 })),
  ]);
  const watch = ['myth', '5k'].map((keyword) => buildWatchItem({ keyword }));

  const ids = await fetchFeedIds({ watch });

  expect(ids.slice(0, 3)).toEqual(['niche', 'long-keyword', 'short-keyword']);
});

describe('a conditional request', () => {
  async function prepareConditionalRequest() {
    const device = await server.signIn();
    await device.saveRecords({ profile: [buildProfile()] });
    const etag = (await device.sendRequest('GET', '/v1/trends')).headers.get('etag');
    return () => device.sendRequest('GET', '/v1/trends', undefined, { 'if-none-match': etag });
  }

  test('gets 304 while the feed is unchanged', async () => {
    await insertTrends(server.database, [buildTrend(), buildTrend()]);
    const sendConditionalRequest = await prepareConditionalRequest();

    expect(await sendConditionalRequest()).toMatchObject({ status: 304, body: '' });
  });

  test('gets the feed after it changed', async () => {
    const sendConditionalRequest = await prepareConditionalRequest();
    await insertTrends(server.database, [buildTrend()]);

    expect((await sendConditionalRequest()).body.trends).toHaveLength(1);
  });
});
