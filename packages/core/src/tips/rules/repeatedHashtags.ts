import type { PostFields } from '../../drafts/postText.ts';
import { formatList, quoteText } from '../messageText.ts';
import { listHashtags, pruneHashtagBlock } from '../postHashtags.ts';
import { splitPostSegments } from '../postSegments.ts';
import type { Tip } from '../tip.ts';

function listRepeatedHashtags(hashtags: string[]): string[] {
  const firstSpellings = new Map<string, string>();
  const repeatedHashtags = new Set<string>();
  for (const hashtag of hashtags) {
    const firstSpelling = firstSpellings.get(hashtag.toLowerCase());
    if (firstSpelling === undefined) firstSpellings.set(hashtag.toLowerCase(), hashtag);
    else repeatedHashtags.add(firstSpelling);
  }
  return [...repeatedHashtags];
}

export function findRepeatedHashtags(
  fields: PostFields,
  segments = splitPostSegments(fields),
): Tip | null {
  const repeatedHashtags = listRepeatedHashtags(listHashtags(segments));
  if (repeatedHashtags.length === 0) return null;

  const body = pruneHashtagBlock(fields);
  return {
    kind: 'repeatedHashtags',
    summary: 'a hashtag is repeated',
    message: `You use ${formatList(repeatedHashtags, quoteText)} more than once.`,
    ...(body !== null && { fix: { label: 'Remove repeats', changes: { body } } }),
  };
}
