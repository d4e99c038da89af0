import { buildPostText, type PostFields } from '../drafts/postText.ts';
import type { Platform } from '../platforms.ts';
import { truncateGraphemes } from '../text/graphemes.ts';

export interface FeedExcerpt {
  /** The prefix of the post text, or of the YouTube title, that precedes "… more". */
  visibleText: string;
  isTruncated: boolean;
  isHookCut: boolean;
}

/** Estimates for a phone. The platforms publish no limits, and the real ones vary by screen. */
const FEED_LIMITS: Record<Platform, { characterCount: number; lineCount?: number }> = {
  instagram: { characterCount: 125, lineCount: 2 },
  tiktok: { characterCount: 80 },
  youtube: { characterCount: 70 },
  linkedin: { characterCount: 140, lineCount: 3 },
};

// The length is bounded because a language without spaces has no word boundary to return to.
const PARTIAL_WORD_PATTERN = /\s\S{1,15}$/;

export function getFeedExcerpt(fields: PostFields): FeedExcerpt {
  const { title, text } = buildPostText(fields);
  const feedText = title ?? text;
  const { characterCount, lineCount } = FEED_LIMITS[fields.platform];

  const prefix = truncateGraphemes(feedText, characterCount).split('\n', lineCount).join('\n');
  const isWordCut = /\S/.test(feedText.charAt(prefix.length));
  const visibleText = (isWordCut ? prefix.replace(PARTIAL_WORD_PATTERN, '') : prefix).trimEnd();

  return {
    visibleText,
    isTruncated: visibleText.length < feedText.length,
    isHookCut: visibleText.length < fields.hook.trim().length,
  };
}
