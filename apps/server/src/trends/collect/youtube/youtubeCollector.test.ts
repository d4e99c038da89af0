import { afterAll, beforeEach, expect, test } from 'vitest';

import {
  buildYoutubeVideo,
  createYoutubeHandler,
  resetCollectorState,
  runCollectors,
  startYoutubeServer,
} from '../../../../../../test/support/collectors.ts';
import { NO_RESPONSE } from '../../../../../../test/support/platformServer.ts';
import { startTestServer } from '../../../../../../test/support/testServer.ts';
import { createCreator, fetchFeed } from '../../../../../../test/support/trends.ts';

const PROFILE = { niche: 'home fitness', platforms: ['youtube'] };

const server = await startTestServer();
afterAll(server.close);
beforeEach(async () => {
  await resetCollectorState(server);
  await createCreator(server, PROFILE);
});

async function collectFrom(handleRequest, settings) {
  const youtube = await startYoutubeServer(handleRequest);
  const result = await runCollectors(server, { ...youtube.environment, ...settings });
  return { ...result, ...youtube, trends: await fetchFeed(server, PROFILE) };
}

async function collectVideos(...videos) {
  return (await collectFrom(createYoutubeHandler(videos))).trends;
}

function buildVideos(count, snippet) {
  return Array.from({ length: count }, (_, index) =>
    buildYoutubeVideo({ id: `v${index}`, snippet }),
  );
}

function createErrorHandler(status, reason, message = '') {
  return () => ({ status, body: { error: { code: status, message, errors: [{ reason }] } } });
}

test('a video becomes a trend with its raw figures and a link', async () => {
  const [trend] = await collectVideos(buildYoutubeVideo());

  expect(trend).toMatchObject({
    source: 'youtube',
    title: 'Stair Workout in One Take',
    summary:
      'This video by Small Space Gym is among the most viewed new uploads for “home fitness”. ' +
      'From its description: Three moves on one flight of stairs.',
    hookPattern: '',
    tags: ['home fitness', 'stairs'],
    matchedTags: ['home fitness'],
    exampleUrl: 'https://www.youtube.com/watch?v=video-1',
    metrics: { viewCount: 120_000, likeCount: 9_000, commentCount: 310 },
    observations: [{ date: '2027-01-12', viewCount: 120_000 }],
  });
});

test('the search asks for the most viewed safe videos of the last week', async () => {
  const { requests } = await collectFrom();

  expect(requests[0]).toMatchObject({
    path: '/search',
    headers: { 'x-goog-api-key': 'test-key' },
    query: {
      q: 'home fitness',
      type: 'video',
      order: 'viewCount',
      safeSearch: 'strict',
      publishedAfter: '2027-01-05T10:00:00Z',
    },
  });
});

test('momentum follows the result order and not the figures', async () => {
  const trends = await collectVideos(
    buildYoutubeVideo({ id: 'first', statistics: { viewCount: '1' } }),
    buildYoutubeVideo({ id: 'second', statistics: { viewCount: '9000' } }),
  );

  expect(trends).toMatchObject([
    { momentum: 90, metrics: { viewCount: 1 } },
    { momentum: 89, metrics: { viewCount: 9_000 } },
  ]);
});

test.each([
  ['PT3M', 720, 720, 'short'],
  ['PT3M1S', 405, 720, 'long_video'],
  ['PT30S', 720, 405, 'long_video'],
])('a video of %s at %i by %i is a %s', async (duration, embedWidth, embedHeight, format) => {
  const video = buildYoutubeVideo({
    contentDetails: { duration },
    player: { embedWidth, embedHeight },
  });

  expect(await collectVideos(video)).toMatchObject([{ format }]);
});

test('missing figures stay unknown', async () => {
  const [trend] = await collectVideos({ id: 'bare', snippet: { title: 'Wall sits' } });

  expect(trend.metrics).toEqual({});
});

test.each([
  ['no title', { title: undefined }],
  ['only hashtags in its title', { title: '#fitness #fyp 🔥' }],
  ['a live broadcast', { liveBroadcastContent: 'live' }],
  ['a music release', { title: 'Sweat (Official Music Video)' }],
])('a result with %s is skipped', async (_description, snippet) => {
  const { output } = await collectFrom(createYoutubeHandler([buildYoutubeVideo({ snippet })]));

  expect(output).toMatch('YouTube: 0 added, 0 updated, 1 skipped.');
});

test('one channel contributes at most two videos', async () => {
  expect(await collectVideos(...buildVideos(4, { channelId: 'same' }))).toHaveLength(2);
});

test('a sparse first page is followed by one more', async () => {
  const pages = buildVideos(3).map((video) => [video]);

  expect((await collectFrom(createYoutubeHandler(...pages))).trends).toHaveLength(2);
});

test('a sufficient first page costs one search', async () => {
  const { listSearches } = await collectFrom(createYoutubeHandler(buildVideos(5), []));

  expect(listSearches()).toHaveLength(1);
});

test('the first page is kept if the quota does not cover a second', async () => {
  const handleRequest = createYoutubeHandler(buildVideos(1), [buildYoutubeVideo()]);

  const { trends } = await collectFrom(handleRequest, { YOUTUBE_DAILY_SEARCH_LIMIT: '1' });

  expect(trends).toHaveLength(1);
});

test('an empty search succeeds without a request for videos', async () => {
  expect(await collectFrom(createYoutubeHandler([]))).toMatchObject({
    failedSources: [],
    requests: [{ path: '/search' }],
  });
});

test.each([
  ['before', 0, { hours: 21, minutes: 59 }],
  ['at', 1, { hours: 22 }],
])('%s midnight Pacific, a used quota allows %i searches', async (_time, searchCount, delay) => {
  const settings = { YOUTUBE_DAILY_SEARCH_LIMIT: '1' };
  await collectFrom(undefined, settings);
  server.advanceTime(delay);

  expect((await collectFrom(undefined, settings)).listSearches()).toHaveLength(searchCount);
});

test.each([
  [403, 'quotaExceeded', ''],
  [429, 'rateLimitExceeded', 'Quota exceeded for Search Queries per day'],
])('after HTTP %i %s, a later run that day sends nothing', async (status, reason, message) => {
  await collectFrom(createErrorHandler(status, reason, message));

  expect(await collectFrom()).toMatchObject({
    requests: [],
    failedSources: [],
    output: expect.stringContaining('1 deferred'),
  });
});

test('an expired key fails the source and names the setting', async () => {
  expect(
    await collectFrom(createErrorHandler(400, 'badRequest', 'API key expired.')),
  ).toMatchObject({
    failedSources: ['youtube'],
    output: expect.stringContaining('YOUTUBE_API_KEY was refused'),
  });
});

test('a timeout fails the source', async () => {
  expect(await collectFrom(() => NO_RESPONSE, { COLLECTOR_TIMEOUT_MS: '50' })).toMatchObject({
    failedSources: ['youtube'],
    output: expect.stringContaining('No response within 50 ms'),
  });
});
