import type { Platform } from '../platforms.ts';

/** The Instagram and TikTok apps refuse further hashtags. YouTube then ignores all of them. */
export const MAX_HASHTAG_COUNTS: Record<Platform, number> = {
  instagram: 5,
  tiktok: 5,
  youtube: 60,
  linkedin: Infinity,
};
