import type { TrendFormat } from '@creator-planner/core/api/trends';
import { DateTime } from 'luxon';

import type { CollectedTrend } from '../collector.ts';
import { convertCapitals, MAX_TITLE_LENGTH } from '../text/cleanText.ts';
import { extractOpeningLine } from '../text/openingLine.ts';
import { extractHashtags, isSpamTag, selectTags } from '../text/tags.ts';

import type { Post } from './instagramApi.ts';

const MAX_AGE_DAYS = 30;
const COMMENT_WEIGHT = 3;

const MEDIA_TYPES: Record<Post['media_type'], { format: TrendFormat; noun: string }> = {
  VIDEO: { format: 'reel', noun: 'video' },
  CAROUSEL_ALBUM: { format: 'carousel', noun: 'carousel' },
  // No format stands for one photo, and its caption is the part that a creator can reuse.
  IMAGE: { format: 'text_post', noun: 'captioned photo' },
};

/** 20 points for each tenfold increase in daily engagement: 1,000 gives 60, and 100,000 gives 100. */
function computeMomentum({ like_count = 0, comments_count = 0 }: Post, ageDays: number): number {
  const dailyEngagement = (like_count + COMMENT_WEIGHT * comments_count) / Math.max(1, ageDays);
  return Math.min(100, Math.round(20 * Math.log10(1 + dailyEngagement)));
}

/** A post of unknown age counts as the oldest allowed, so its momentum is never overstated. */
function getAgeDays({ timestamp }: Post, now: DateTime): number {
  const postedAt = DateTime.fromISO(timestamp);
  return postedAt.isValid ? now.diff(postedAt).as('days') : MAX_AGE_DAYS;
}

/** A complete opening line is a hook if it asks, counts or announces something. */
function buildHookPattern(openingLine: string): string {
  const pattern = openingLine
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(/(?<=^| )\d{1,3}(?=[ -]\p{L})/u, '[number]');
  const isHook = /\?|\[number\]|^(?:how|why|what|pov|stop|don[’']t|if you|nobody)\b/i.test(pattern);
  return isHook && !pattern.endsWith('…') ? pattern : '';
}

/** Returns null for a post that is old, trades follows, has no figures or has no opening line. */
export function buildPostTrend(
  post: Post,
  hashtag: string,
  now: DateTime<true>,
): CollectedTrend | null {
  const openingLine = convertCapitals(extractOpeningLine(post.caption, MAX_TITLE_LENGTH) ?? '');
  const hashtags = extractHashtags(post.caption);
  const ageDays = getAgeDays(post, now);
  const hasFigures = post.like_count !== undefined || post.comments_count !== undefined;
  if (!openingLine || !hasFigures || ageDays > MAX_AGE_DAYS || hashtags.some(isSpamTag))
    return null;

  const { format, noun } = MEDIA_TYPES[post.media_type];
  return {
    externalId: post.id,
    format,
    title: openingLine.replace(/^([^.!?]+)\.$/, '$1'),
    summary: `A ${noun} that opens with this line is among Instagram’s top posts for #${hashtag}.`,
    hookPattern: buildHookPattern(openingLine),
    tags: selectTags(hashtag, hashtags),
    momentum: computeMomentum(post, ageDays),
    observedAt: now.toISO(),
    exampleUrl: post.permalink,
    metrics: { likeCount: post.like_count, commentCount: post.comments_count },
    observations: [],
  };
}
