import * as z from 'zod';

import { baseUrlSchema, readConfig } from '../../config.ts';

import type { Collector } from './collector.ts';
import { createInstagramCollector } from './instagram/instagramCollector.ts';
import { createTiktokCollector } from './tiktok/tiktokCollector.ts';
import { createYoutubeCollector } from './youtube/youtubeCollector.ts';

const apiUrlSchema = baseUrlSchema.transform((url) => url.replace(/\/$/, ''));

const commonConfigSchema = z.object({
  COLLECTOR_TIMEOUT_MS: z.coerce.number().int().min(1).max(600_000).default(15_000),
});

const youtubeConfigSchema = z.object({
  YOUTUBE_API_KEY: z.string(),
  YOUTUBE_DAILY_SEARCH_LIMIT: z.coerce.number().int().min(0).default(100),
  YOUTUBE_BASE_URL: apiUrlSchema.default('https://www.googleapis.com/youtube/v3'),
});

const tiktokConfigSchema = z.object({
  TIKTOK_ACCESS_TOKEN: z.string(),
  TIKTOK_ADVERTISER_ID: z.string(),
  TIKTOK_COUNTRY_CODE: z
    .string()
    .regex(/^[A-Z]{2}$/, 'must be a code such as US')
    .default('US'),
  TIKTOK_BASE_URL: apiUrlSchema.default('https://business-api.tiktok.com/open_api/v1.3'),
});

const instagramConfigSchema = z.object({
  INSTAGRAM_ACCESS_TOKEN: z.string(),
  INSTAGRAM_USER_ID: z.string(),
  INSTAGRAM_BASE_URL: apiUrlSchema.default('https://graph.facebook.com/v26.0'),
});

/** Creates a collector for each source that has credentials. Incomplete ones are an error. */
export function createCollectors(environment: Record<string, string | undefined>): Collector[] {
  const timeoutMs = readConfig(commonConfigSchema, environment).COLLECTOR_TIMEOUT_MS;
  const collectors: Collector[] = [];

  if (environment.YOUTUBE_API_KEY) {
    const config = readConfig(youtubeConfigSchema, environment);
    collectors.push(
      createYoutubeCollector({
        apiKey: config.YOUTUBE_API_KEY,
        dailySearchLimit: config.YOUTUBE_DAILY_SEARCH_LIMIT,
        baseUrl: config.YOUTUBE_BASE_URL,
        timeoutMs,
      }),
    );
  }

  if (environment.TIKTOK_ACCESS_TOKEN || environment.TIKTOK_ADVERTISER_ID) {
    const config = readConfig(tiktokConfigSchema, environment);
    collectors.push(
      createTiktokCollector({
        accessToken: config.TIKTOK_ACCESS_TOKEN,
        advertiserId: config.TIKTOK_ADVERTISER_ID,
        countryCode: config.TIKTOK_COUNTRY_CODE,
        baseUrl: config.TIKTOK_BASE_URL,
        timeoutMs,
      }),
    );
  }

  if (environment.INSTAGRAM_ACCESS_TOKEN || environment.INSTAGRAM_USER_ID) {
    const config = readConfig(instagramConfigSchema, environment);
    collectors.push(
      createInstagramCollector({
        accessToken: config.INSTAGRAM_ACCESS_TOKEN,
        userId: config.INSTAGRAM_USER_ID,
        baseUrl: config.INSTAGRAM_BASE_URL,
        timeoutMs,
      }),
    );
  }
  return collectors;
}
