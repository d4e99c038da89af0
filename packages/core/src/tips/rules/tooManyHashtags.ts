import { MAX_HASHTAG_COUNTS } from '../../drafts/hashtagLimits.ts';
import type { PostFields } from '../../drafts/postText.ts';
import { PLATFORM_NAMES } from '../../platforms.ts';
import { getDistinctHashtags, pruneHashtagBlock } from '../postHashtags.ts';
import { splitPostSegments } from '../postSegments.ts';
import type { Tip } from '../tip.ts';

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
