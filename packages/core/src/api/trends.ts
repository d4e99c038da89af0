import * as z from 'zod';

import { platformSchema } from '../platforms.ts';

export const TREND_FORMATS = [
  'reel',
  'short',
  'carousel',
  'long_video',
  'text_post',
  'thread',
] as const;
export const trendFormatSchema = z.enum(TREND_FORMATS);
export type TrendFormat = z.infer<typeof trendFormatSchema>;

export const TREND_FORMAT_NAMES: Record<TrendFormat, string> = {
  reel: 'Reel',
  short: 'Short',
  carousel: 'Carousel',
  long_video: 'Long video',
  text_post: 'Text post',
  thread: 'Thread',
};

const trendSourceSchema = z.enum(['curated', 'sample', 'youtube', 'tiktok', 'instagram']);
export type TrendSource = z.infer<typeof trendSourceSchema>;

/** Raw figures as the source reported them. A missing figure is unknown, not zero. */
const trendMetricsSchema = z
  .object({
    viewCount: z.number(),
    likeCount: z.number(),
    commentCount: z.number(),
    postCount: z.number(),
    rank: z.number(),
  })
  .partial();
export type TrendMetrics = z.infer<typeof trendMetricsSchema>;

const trendObservationSchema = z.object({
  date: z.iso.date(),
  momentum: z.int(),
  viewCount: z.number().nullable(),
});
export type TrendObservation = z.infer<typeof trendObservationSchema>;

const trendSchema = z.object({
  id: z.string(),
  platform: platformSchema,
  format: trendFormatSchema,
  title: z.string(),
  /** Empty if the trend has none. */
  summary: z.string(),
  /** Empty if the trend has none. `[name]` marks a placeholder. */
  hookPattern: z.string(),
  tags: z.array(z.string()),
  /** For the source `youtube` this is a sort key only, and is never displayed. */
  momentum: z.int().min(0).max(100),
  observedAt: z.iso.datetime(),
  expiresAt: z.iso.datetime(),
  source: trendSourceSchema,
  exampleUrl: z.string().nullable(),
  metrics: trendMetricsSchema,
  /** One per day, oldest first. */
  observations: z.array(trendObservationSchema),
  /** The tags that match the requesting creator's niche. */
  matchedTags: z.array(z.string()),
});
export type Trend = z.infer<typeof trendSchema>;

export const trendFeedSchema = z.object({ trends: z.array(trendSchema) });
export type TrendFeed = z.infer<typeof trendFeedSchema>;
