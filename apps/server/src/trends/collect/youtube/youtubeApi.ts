import type { DateTime } from 'luxon';
import * as z from 'zod';

import { CollectorError } from '../CollectorError.ts';
import {
  countSchema,
  type Endpoint,
  externalIdSchema,
  fetchJson,
  type JsonResponse,
  parseBody,
  parseItems,
} from '../fetchJson.ts';

export interface YoutubeSettings extends Endpoint {
  apiKey: string;
  dailySearchLimit: number;
}

const pageSchema = z.object({
  items: z.array(z.unknown()).default([]),
  nextPageToken: z.string().optional(),
});
type Page = z.infer<typeof pageSchema>;

const errorSchema = z.object({
  error: z.object({
    message: z.string().default(''),
    errors: z.array(z.object({ reason: z.string() })).default([]),
  }),
});

const searchResultSchema = z.object({ id: z.object({ videoId: externalIdSchema }) });

const videoSchema = z.object({
  id: externalIdSchema,
  snippet: z.object({
    title: z.string(),
    description: z.string().default(''),
    channelId: z.string().optional(),
    channelTitle: z.string().default(''),
    tags: z.array(z.string()).default([]),
    liveBroadcastContent: z.string().default('none'),
  }),
  contentDetails: z.object({ duration: z.string().optional() }).default({}),
  statistics: z
    .object({ viewCount: countSchema, likeCount: countSchema, commentCount: countSchema })
    .default({}),
  player: z.object({ embedWidth: countSchema, embedHeight: countSchema }).default({}),
});
export type Video = z.infer<typeof videoSchema>;

export interface Search {
  phrase: string;
  publishedAfter: DateTime<true>;
  pageToken?: string;
}

export interface SearchPage {
  /** In the order of the search results. */
  videos: Video[];
  receivedCount: number;
  nextPageToken?: string;
}

function createApiError(response: JsonResponse): CollectorError {
  const { status } = response;
  const { message, errors } = parseBody(errorSchema, response).error;
  const reason = errors[0]?.reason ?? 'no reason';
  const detail = `HTTP ${status}, ${reason}`;

  if (reason === 'quotaExceeded' || (status === 429 && message.includes('per day'))) {
    return new CollectorError('quota', `Daily quota is exhausted (${detail})`);
  }
  if (status === 429 || /rateLimitExceeded/i.test(reason)) {
    return new CollectorError('rateLimit', `Rate limit reached (${detail})`);
  }
  if (status === 401 || status === 403 || message.includes('API key')) {
    return new CollectorError('credentials', `YOUTUBE_API_KEY was refused (${detail})`);
  }
  return new CollectorError('request', `The request failed (${detail})`);
}

async function fetchPage(
  settings: YoutubeSettings,
  path: string,
  query: Record<string, string>,
): Promise<Page> {
  const headers = { 'x-goog-api-key': settings.apiKey };
  const response = await fetchJson(settings, { path, query, headers });
  if (response.status !== 200) throw createApiError(response);
  return parseBody(pageSchema, response);
}

async function fetchVideos(settings: YoutubeSettings, videoIds: string[]): Promise<Video[]> {
  if (videoIds.length === 0) return [];

  const { items } = await fetchPage(settings, '/videos', {
    id: videoIds.join(','),
    part: 'snippet,contentDetails,statistics,player',
    // Within a square, the player's size has the aspect ratio of the video.
    maxWidth: '720',
    maxHeight: '720',
  });
  const videosById = new Map(parseItems(videoSchema, items).map((video) => [video.id, video]));
  return videoIds.flatMap((id) => videosById.get(id) ?? []);
}

/** Makes one search call. Its results lack statistics and escape HTML, so only their ids are used. */
export async function searchVideos(
  settings: YoutubeSettings,
  { phrase, publishedAfter, pageToken }: Search,
): Promise<SearchPage> {
  const { items, nextPageToken } = await fetchPage(settings, '/search', {
    part: 'snippet',
    q: phrase,
    type: 'video',
    order: 'viewCount',
    publishedAfter: publishedAfter.startOf('second').toISO({ suppressMilliseconds: true }),
    safeSearch: 'strict',
    maxResults: '50',
    ...(pageToken && { pageToken }),
  });

  const videoIds = parseItems(searchResultSchema, items).map(({ id }) => id.videoId);
  return {
    videos: await fetchVideos(settings, videoIds),
    receivedCount: items.length,
    nextPageToken,
  };
}
