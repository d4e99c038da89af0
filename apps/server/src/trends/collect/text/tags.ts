import { HASHTAG_PATTERN } from '@creator-planner/core/text/hashtagPattern';
import { hasValidLength, sanitizeText } from '@creator-planner/core/text/storableText';

const MAX_TAG_COUNT = 6;
const TAG_LENGTH = { min: 3, max: 30 };

export const HASHTAGS_PATTERN = new RegExp(HASHTAG_PATTERN, 'gu');

/** Tags that offer follows or likes in exchange for the same. */
const SPAM_TAG_PATTERN =
  /^(?:(?:follow|like|comment|sub|spam|tag)s?(?:4|for)(?:follow|like|comment|sub|spam)\w*|[fl][4f][fl]|follow(?:me|back|train)|likeback|tflers)$/i;

/** Tags that ask for reach, or that appear on posts about anything. */
const GENERIC_TAG_PATTERNS = [
  /^(?:fyp.*|fy|bhfyp|foryou.*|4u|4you|xyzbca|parati|pourtoi|fürdich|keşfet|рек|[اإ]كسبلور)$/i,
  /^(?:go)?(?:viral|trend|trending|explore)(?:page|post|video|reel|short|tiktok|now)?s?$/i,
  /^(?:tiktok|youtube|yt|ig|insta|instagram|reels?)?(?:reels?|shorts?|videos?|posts?|instagram)?$/i,
  /^(?:insta(?:good|daily|like|mood|cool|tag|pic|gramers)|igers.*|(?:photo|pic|best)oftheday)$/i,
  /^(?:capcut|duet|stitch|greenscreen|repost|subscribe|follow|likes?|share|ad|tbt|me)$/i,
  /^(?:amazing|awesome|beautiful|brilliant|cool|cute|happy|incredible|love|swag)$/i,
];

export function isSpamTag(tag: string): boolean {
  return SPAM_TAG_PATTERN.test(tag);
}

export function isNoiseTag(tag: string): boolean {
  return isSpamTag(tag) || GENERIC_TAG_PATTERNS.some((pattern) => pattern.test(tag));
}

export function extractHashtags(text: string): string[] {
  return (text.match(HASHTAGS_PATTERN) ?? []).map((hashtag) => hashtag.slice(1));
}

/** The term that an item was found by, then the first of its own tags that name a topic. */
export function selectTags(searchTerm: string, ownTags: string[]): string[] {
  const topicTags = ownTags
    .map((tag) => sanitizeText(tag).replace(/^#/, '').trim().toLowerCase())
    .filter((tag) => hasValidLength(tag, TAG_LENGTH) && !isNoiseTag(tag));
  return [...new Set([searchTerm, ...topicTags])].slice(0, MAX_TAG_COUNT);
}
