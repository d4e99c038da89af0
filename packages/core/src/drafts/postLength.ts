import type { Platform } from '../platforms.ts';

import { buildPostText, type PostFields } from './postText.ts';

/** In UTF-16 code units. On YouTube this limits the description. */
export const MAX_POST_LENGTHS: Record<Platform, number> = {
  instagram: 2_200,
  tiktok: 2_200,
  youtube: 5_000,
  linkedin: 3_000,
};
export const MAX_YOUTUBE_TITLE_LENGTH = 100;

export interface LengthViolation {
  part: 'title' | 'text';
  excessLength: number;
}

/** Returns the platform limit that the post exceeds. It blocks scheduling, never storage. */
export function findLengthViolation(fields: PostFields): LengthViolation | null {
  const { title, text } = buildPostText(fields);

  const titleExcess = (title?.length ?? 0) - MAX_YOUTUBE_TITLE_LENGTH;
  if (titleExcess > 0) return { part: 'title', excessLength: titleExcess };

  const textExcess = text.length - MAX_POST_LENGTHS[fields.platform];
  return textExcess > 0 ? { part: 'text', excessLength: textExcess } : null;
}
