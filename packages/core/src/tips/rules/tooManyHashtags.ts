import type { PostFields } from '../../drafts/postText.ts';
import { PLATFORM_NAMES, type Platform } from '../../platforms.ts';
import { getDistinctHashtags, pruneHashtagBlock } from '../postHashtags.ts';
import { splitPostSegments } from '../postSegments.ts';
import type { Tip } from '../tip.ts';

/** The Instagram and TikTok apps refuse further hashtags. YouTube then ignores all of them. */
const MAX_HASHTAG_COUNTS: Record<Platform, number> = {
  instagram: 5,
  tiktok: 5,
  youtube: 60,
  linkedin: Infinity,
};

export function findTooManyHashtags(
  fields: PostFields,
  segments = splitPostSegments(fields),
): Tip | null {
  const maxCount = MAX_HASHTAG_COUNTS[fields.platform];
  const hashtagCount = getDistinctHashtags(segments).size;
  if (hashtagCount <= maxCount) return null;

  const body = pruneHashtagBlock(fields, maxCount);
  return {
    kind: 'tooManyHashtags',
    summary: 'too many hashtags',
    message: `You have ${hashtagCount} hashtags, and ${PLATFORM_NAMES[fields.platform]} allows ${maxCount}.`,
    ...(body !== null && { fix: { label: `Keep the first ${maxCount}`, changes: { body } } }),
  };
}
