import { splitHashtagBlock, type PostFields } from '../drafts/postText.ts';
import { splitTextSegments } from '../preview/textSegments.ts';

import { type PostSegments, splitPostSegments } from './postSegments.ts';

export function listHashtags({ hook, body, cta }: PostSegments): string[] {
  return hook
    .concat(body, cta)
    .filter((segment) => segment.kind === 'hashtag')
    .map((segment) => segment.text);
}

/** The distinct hashtags of a post in lower case, because the platforms ignore case. */
export function getDistinctHashtags(segments: PostSegments): Set<string> {
  return new Set(listHashtags(segments).map((hashtag) => hashtag.toLowerCase()));
}

/**
 * Returns `body` with its trailing hashtag block cleared of repeats and of the hashtags that take
 * the post past `maxCount`. A hashtag in a sentence is never removed. Returns null if that cannot
 * reach `maxCount`, removes nothing, or would leave the block's punctuation or emoji behind.
 */
export function pruneHashtagBlock(fields: PostFields, maxCount = Infinity): string | null {
  const { prose, hashtagBlock } = splitHashtagBlock(fields.body);
  const keptHashtags = getDistinctHashtags(splitPostSegments({ ...fields, body: prose }));
  if (keptHashtags.size > maxCount) return null;

  let prunedBlock = '';
  for (const { kind, text } of splitTextSegments(hashtagBlock)) {
    if (kind !== 'hashtag') {
      if (text.trim() !== '') return null;
      prunedBlock += text;
    } else if (keptHashtags.size < maxCount && !keptHashtags.has(text.toLowerCase())) {
      keptHashtags.add(text.toLowerCase());
      prunedBlock += text;
    }
  }
  if (prunedBlock === hashtagBlock) return null;

  const textBeforeBlock = fields.body.trimEnd().slice(0, -hashtagBlock.length);
  return (textBeforeBlock + collapseWhitespace(prunedBlock)).trimEnd();
}

function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, (whitespace) => (whitespace.includes('\n') ? '\n' : ' '));
}
