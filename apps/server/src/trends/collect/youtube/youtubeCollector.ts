import { randomUUID } from 'node:crypto';

import type { CollectedBatch, Collector, CollectorContext, Niche } from '../collector.ts';
import { isQuotaError } from '../CollectorError.ts';

import { buildVideoTrend } from './videoTrend.ts';
import {
  type Search,
  type SearchPage,
  searchVideos,
  type Video,
  type YoutubeSettings,
} from './youtubeApi.ts';

const QUOTA_TIME_ZONE = 'America/Los_Angeles';
const MAX_VIDEO_AGE = { days: 7 };
const MAX_VIDEOS_PER_CHANNEL = 2;
/** A second page costs as much quota as another niche, so it is read only below this count. */
const MIN_TREND_COUNT = 5;

function searchWithinQuota(
  settings: YoutubeSettings,
  search: Search,
  { quota, now }: CollectorContext,
): Promise<SearchPage> {
  const resetsAt = now.setZone(QUOTA_TIME_ZONE).plus({ days: 1 }).startOf('day');
  return quota.runRequest(
    { key: randomUUID(), limit: settings.dailySearchLimit, expiresAt: resetsAt, retryAt: resetsAt },
    () => searchVideos(settings, search),
  );
}

/** Whether earlier results already hold the maximum from the channel of `video`. */
function exceedsChannelLimit({ snippet: { channelId } }: Video, earlierVideos: Video[]): boolean {
  const channelVideos = earlierVideos.filter(({ snippet }) => snippet.channelId === channelId);
  return channelId !== undefined && channelVideos.length >= MAX_VIDEOS_PER_CHANNEL;
}

function buildBatch(
  pages: SearchPage[],
  phrase: string,
  { now }: CollectorContext,
): CollectedBatch {
  const videos = pages.flatMap((page) => page.videos);
  const trends = videos.flatMap((video, index) => {
    if (exceedsChannelLimit(video, videos.slice(0, index))) return [];
    return buildVideoTrend(video, index, phrase, now) ?? [];
  });
  return { trends, receivedCount: pages.reduce((sum, page) => sum + page.receivedCount, 0) };
}

export function createYoutubeCollector(settings: YoutubeSettings): Collector {
  async function collectNiche(niche: Niche, context: CollectorContext): Promise<CollectedBatch> {
    const phrase = niche.words.join(' ');
    const search = { phrase, publishedAfter: context.now.minus(MAX_VIDEO_AGE) };

    const firstPage = await searchWithinQuota(settings, search, context);
    const firstBatch = buildBatch([firstPage], phrase, context);
    const pageToken = firstPage.nextPageToken;
    if (!pageToken || firstBatch.trends.length >= MIN_TREND_COUNT) return firstBatch;

    try {
      const secondPage = await searchWithinQuota(settings, { ...search, pageToken }, context);
      return buildBatch([firstPage, secondPage], phrase, context);
    } catch (error) {
      if (isQuotaError(error)) return firstBatch;
      throw error;
    }
  }

  return { source: 'youtube', collectNiche };
}
