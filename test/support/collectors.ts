import { collectTrends } from '@creator-planner/server/trends/collect/collectTrends';
import { createCollectors } from '@creator-planner/server/trends/collect/createCollectors';
import { DateTime } from 'luxon';

import { startPlatformServer } from './platformServer.ts';
import { TEST_NOW } from './testClock.ts';

/** Runs the collectors that `environment` configures, at the test server's time. */
export async function runCollectors({ database, getNow }, environment) {
  const lines = [];
  const context = { database, getNow, printLine: (line) => lines.push(line) };
  const failedSources = await collectTrends(context, createCollectors(environment));
  return { failedSources, output: lines.join('\n') };
}

/** Deletes all creators, trends and quota use, and resets the test server's clock. */
export async function resetCollectorState(server) {
  const tables = ['users', 'trends', 'collectorRefreshes', 'quotaReservations', 'quotaExhaustions'];
  for (const table of tables) await server.database.deleteFrom(table).execute();
  server.advanceTime(DateTime.fromISO(TEST_NOW).diff(server.getNow()));
}

export function buildYoutubeVideo({ id = 'video-1', snippet, ...overrides } = {}) {
  return {
    id,
    snippet: {
      title: 'STAIR WORKOUT IN ONE TAKE 🔥 #shorts | Small Space Gym',
      description: 'Three moves on one flight of stairs.\nSubscribe: https://example.com',
      channelId: `channel-of-${id}`,
      channelTitle: 'Small Space Gym',
      tags: ['Small Space Gym', 'Stairs', 'viral'],
      liveBroadcastContent: 'none',
      ...snippet,
    },
    contentDetails: { duration: 'PT58S' },
    statistics: { viewCount: '120000', likeCount: '9000', commentCount: '310' },
    player: { embedWidth: '405', embedHeight: '720' },
    ...overrides,
  };
}

/** Answers each search with `pages`, which are arrays of videos. */
export function createYoutubeHandler(...pages) {
  return ({ path, query }) => {
    if (path === '/videos') {
      const items = pages.flat().filter(({ id }) => query.id.split(',').includes(id));
      return { body: { items: items.toReversed() } };
    }

    const pageIndex = Number(query.pageToken ?? 0);
    const items = pages[pageIndex].map(({ id }) => ({
      id: { kind: 'youtube#video', videoId: id },
    }));
    return { body: { items, nextPageToken: pages[pageIndex + 1] && String(pageIndex + 1) } };
  };
}

export async function startYoutubeServer(
  handleRequest = createYoutubeHandler([buildYoutubeVideo()]),
) {
  const { url, requests } = await startPlatformServer(handleRequest);
  return {
    requests,
    environment: { YOUTUBE_API_KEY: 'test-key', YOUTUBE_BASE_URL: url },
    listSearches: () => requests.flatMap(({ query }) => query.q ?? []),
  };
}

export function buildTiktokHashtag(overrides = {}) {
  return {
    hashtag_id: '7001',
    hashtag_name: 'stairclimb',
    rank_position: '10',
    rank_change: '4',
    views: 5_200_000,
    posts: 3_100,
    trending_history: [],
    ...overrides,
  };
}

/** Answers with the hashtags of the requested category, such as `{ ALL: [hashtag] }`. */
export function createTiktokHandler(hashtagsByCategory) {
  return ({ query }) => ({
    body: { code: 0, message: 'OK', data: { list: hashtagsByCategory[query.category_name] ?? [] } },
  });
}

export async function startTiktokServer(handleRequest) {
  const { url, requests } = await startPlatformServer(handleRequest);
  const credentials = { TIKTOK_ACCESS_TOKEN: 'test-token', TIKTOK_ADVERTISER_ID: '42' };
  return { requests, environment: { ...credentials, TIKTOK_BASE_URL: url } };
}
