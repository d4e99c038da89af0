import { afterAll, beforeEach, expect, test } from 'vitest';

import { resetCollectorState, runCollectors } from '../../../../../../test/support/collectors.ts';
import { NO_RESPONSE, startPlatformServer } from '../../../../../../test/support/platformServer.ts';
import { startTestServer } from '../../../../../../test/support/testServer.ts';
import { createCreator, fetchFeed } from '../../../../../../test/support/trends.ts';

const NEXT_PAGE = { cursors: { after: 'cursor' }, next: 'https://graph.example.com/next' };

const server = await startTestServer();
afterAll(server.close);
beforeEach(async () => {
  await resetCollectorState(server);
  await createCreator(server, { niche: 'home fitness' });
});

function buildPost(overrides = {}) {
  return {
    id: '1801',
    caption: 'Try these 3 moves before breakfast 💪\n.\n.\n#mobility #fyp #HomeFitness',
    media_type: 'VIDEO',
    like_count: 1_700,
    comments_count: 100,
    permalink: 'https://www.instagram.com/reel/abc/',
    timestamp: '2027-01-10T10:00:00+0000',
    ...overrides,
  };
}

function buildError(code, status = 400) {
  return { status, body: { error: { code, message: 'Refused test-token for homefitness' } } };
}

function createHandler(handleMediaRequest = () => ({ body: { data: [] } })) {
  return ({ path, query }) =>
    path === '/ig_hashtag_search' ? { body: { data: [{ id: '178' }] } } : handleMediaRequest(query);
}

async function collectFrom(handleRequest = createHandler(), settings = {}) {
  const { url, requests } = await startPlatformServer(handleRequest);
  const result = await runCollectors(server, {
    INSTAGRAM_ACCESS_TOKEN: 'test-token',
    INSTAGRAM_USER_ID: '42',
    INSTAGRAM_BASE_URL: url,
    ...settings,
  });
  const hashtags = requests.flatMap(({ query }) => query.q ?? []);
  return { ...result, requests, hashtags, trends: await fetchFeed(server) };
}

async function collectPost(overrides) {
  return (await collectFrom(createHandler(() => ({ body: { data: [buildPost(overrides)] } }))))
    .trends;
}

test('a top post becomes a trend with a hook from its opening line', async () => {
  expect(await collectPost()).toMatchObject([
    {
      source: 'instagram',
      format: 'reel',
      title: 'Try these 3 moves before breakfast',
      hookPattern: 'Try these [number] moves before breakfast',
      tags: ['homefitness', 'mobility'],
      matchedTags: ['homefitness'],
      exampleUrl: 'https://www.instagram.com/reel/abc/',
      metrics: { likeCount: 1_700, commentCount: 100 },
    },
  ]);
});

test('the niche is looked up as one hashtag, with the credentials', async () => {
  const headers = { authorization: 'Bearer test-token' };

  expect((await collectFrom()).requests).toMatchObject([
    { path: '/ig_hashtag_search', query: { user_id: '42', q: 'homefitness' }, headers },
    { path: '/178/top_media', query: { user_id: '42' }, headers },
  ]);
});

test.each([
  ['1,000 engagements a day', {}, 60],
  ['ten times as many', { like_count: 17_000, comments_count: 1_000 }, 80],
  ['millions', { like_count: 9_000_000 }, 100],
  ['hidden likes', { like_count: undefined }, 44],
  ['no timestamp', { timestamp: undefined }, 37],
])('momentum follows the formula for a post with %s', async (_description, overrides, momentum) => {
  expect(await collectPost(overrides)).toMatchObject([{ momentum }]);
});

test('hidden likes stay unknown', async () => {
  const [trend] = await collectPost({ like_count: undefined });

  expect(trend.metrics).toEqual({ commentCount: 100 });
});

test('an opening line that is no hook gives no hook pattern', async () => {
  expect(await collectPost({ caption: 'A quiet morning in the park.' })).toMatchObject([
    { hookPattern: '' },
  ]);
});

test('a link that is not https is left out', async () => {
  expect(await collectPost({ permalink: 'http://example.com' })).toMatchObject([
    { exampleUrl: null },
  ]);
});

test.each([
  ['no caption', { caption: undefined }],
  ['only hashtags', { caption: '#fitness #gym #workout #motivation' }],
  ['a follow-for-follow tag', { caption: 'Great workout with the team today #follow4follow' }],
  ['no figures', { like_count: undefined, comments_count: undefined }],
  ['an age above 30 days', { timestamp: '2026-12-01T10:00:00+0000' }],
])('a post with %s is skipped', async (_description, overrides) => {
  expect(await collectPost(overrides)).toEqual([]);
});

test('paging follows the cursor until there is no next page', async () => {
  const firstPage = { data: [buildPost({ id: '1' })], paging: NEXT_PAGE };
  const lastPage = { data: [buildPost({ id: '2' })], paging: { cursors: NEXT_PAGE.cursors } };

  const { output } = await collectFrom(
    createHandler(({ after }) => ({ body: after ? lastPage : firstPage })),
  );

  expect(output).toMatch('Instagram: 2 added, 0 updated, 0 skipped.');
});

test('a repeating cursor stops after three pages', async () => {
  const { output } = await collectFrom(
    createHandler(() => ({ body: { data: [buildPost()], paging: NEXT_PAGE } })),
  );

  expect(output).toMatch('Instagram: 1 added, 0 updated, 2 skipped.');
});

test('a page that is too large is requested again with a smaller limit', async () => {
  const handleRequest = createHandler(({ limit }) =>
    Number(limit) > 25 ? buildError(1, 500) : { body: { data: [buildPost()] } },
  );

  expect((await collectFrom(handleRequest)).trends).toHaveLength(1);
});

test.each([
  ['without posts', createHandler()],
  ['that is unknown', () => buildError(24)],
])('a hashtag %s is no failure', async (_description, handleRequest) => {
  expect(await collectFrom(handleRequest)).toMatchObject({ failedSources: [], trends: [] });
});

async function exhaustHashtagQuota() {
  for (let index = 1; index < 30; index += 1)
    await createCreator(server, { niche: `niche ${index}` });
  await collectFrom();
  await createCreator(server, { niche: 'chess' });
}

test('a 31st hashtag is deferred while the first 30 are still refreshed', async () => {
  await exhaustHashtagQuota();
  server.advanceTime({ days: 6 });

  const { hashtags } = await collectFrom();

  expect(hashtags).toHaveLength(30);
  expect(hashtags).not.toContain('chess');
});

test('a deferred hashtag is first when the 7 days have passed', async () => {
  await exhaustHashtagQuota();
  server.advanceTime({ days: 7 });

  expect((await collectFrom()).hashtags[0]).toBe('chess');
});

test('after Instagram reports an exhausted quota, the next run sends nothing', async () => {
  await collectFrom(() => buildError(18));

  expect(await collectFrom()).toMatchObject({ requests: [], failedSources: [] });
});

test('an expired token fails the source and names the setting', async () => {
  expect(await collectFrom(() => buildError(190))).toMatchObject({
    failedSources: ['instagram'],
    output: expect.stringContaining('INSTAGRAM_ACCESS_TOKEN was refused (HTTP 400, code 190)'),
  });
});

test('the output holds no token or niche, even if an error repeats them', async () => {
  expect((await collectFrom(() => buildError(100))).output).not.toMatch(/test-token|fitness/);
});

test('a timeout fails the source', async () => {
  expect(await collectFrom(() => NO_RESPONSE, { COLLECTOR_TIMEOUT_MS: '50' })).toMatchObject({
    failedSources: ['instagram'],
    output: expect.stringContaining('No response within 50 ms'),
  });
});
