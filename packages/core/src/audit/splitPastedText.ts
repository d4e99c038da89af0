import { splitHashtagBlock } from '../drafts/postText.ts';
import type { DraftContent } from '../records/draft.ts';

import { MIN_AUDIT_LENGTHS } from './auditRequirements.ts';

/** A longer first line is a paragraph, and only its first sentence is the hook. */
const MAX_HOOK_LINE_LENGTH = 150;

// A sentence keeps its closing quotation mark and an emoji that follows it.
const SENTENCE_END_PATTERN = /[.!?…؟।]["'”’»)]?(?: ?\p{So}\S{0,16})?(?=\s)|[。！？]+[」』]?/gu;
const ABBREVIATION_PATTERN = /(?:^|[\s.])(?:[a-z]|mrs?|ms|dr|st|vs)\.$/i;
const MAX_ABBREVIATION_LENGTH = ' mrs.'.length;

function getFirstSentenceLength(line: string): number {
  for (const match of line.matchAll(SENTENCE_END_PATTERN)) {
    const length = match.index + match[0].length;
    const ending = line.slice(Math.max(length - MAX_ABBREVIATION_LENGTH, 0), length);
    if (length >= MIN_AUDIT_LENGTHS.hook && !ABBREVIATION_PATTERN.test(ending)) return length;
  }
  return line.length;
}

/** Takes the first line or sentence of a pasted post as its hook, and the rest as its body. */
export function splitPastedText(pastedText: string): Pick<DraftContent, 'hook' | 'body'> {
  const text = pastedText.replace(/\r\n?|[\u2028\u2029]/g, '\n').trim();
  const [firstLine = ''] = text.split('\n', 1);

  const hasMoreProse = splitHashtagBlock(text.slice(firstLine.length)).prose.trim() !== '';
  const isHookLine = hasMoreProse && firstLine.length <= MAX_HOOK_LINE_LENGTH;
  const hookLength = isHookLine ? firstLine.length : getFirstSentenceLength(firstLine);

  return { hook: text.slice(0, hookLength).trim(), body: text.slice(hookLength).trim() };
}
