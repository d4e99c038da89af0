import { findLengthViolation } from '../../drafts/postLength.ts';
import { buildPostText, type PostFields } from '../../drafts/postText.ts';
import type { Tip } from '../tip.ts';

/** The YouTube Data API limits a description in UTF-8 bytes. */
const MAX_DESCRIPTION_BYTE_COUNT = 5_000;

export function findTooManyBytes(fields: PostFields): Tip | null {
  if (fields.platform !== 'youtube') return null;

  const byteCount = new TextEncoder().encode(buildPostText(fields).text).length;
  if (byteCount <= MAX_DESCRIPTION_BYTE_COUNT) return null;
  // The character counter already reports this case.
  if (findLengthViolation(fields)?.part === 'text') return null;

  const excessPercent = Math.ceil((100 * (byteCount - MAX_DESCRIPTION_BYTE_COUNT)) / byteCount);
  return {
    kind: 'tooManyBytes',
    summary: 'description may not fit',
    message: `YouTube can count emoji and non-English letters more than once, so trim your description by about ${excessPercent}% to be sure it fits.`,
  };
}
