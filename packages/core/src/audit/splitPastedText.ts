import { splitHashtagBlock } from '../drafts/postText.ts';
import type { DraftContent } from '../records/draft.ts';

import { MIN_AUDIT_LENGTHS } from './auditRequirements.ts';

/** A longer first line is a paragraph, and only its first sentence is the hook. */
const MAX_HOOK_LINE_LENGTH = 150;
/** The limit of a hook that ends at a word boundary inside a sentence. */
const MAX_HOOK_FRAGMENT_LENGTH = 60;

// A sentence keeps its closing quotation mark and an emoji that follows it.
const SENTENCE_END_PATTERN = /[.!?…؟।]["'”’»)]?(?: ?\p{So}\S{0,16})?(?=\s)|[。！？]+[」』]?/gu;
const ABBREVIATION_PATTERN = /(?:^|[\s.])(?:[a-z]|mrs?|ms|dr|st|vs)\.$/i;
const MAX_ABBREVIATION_LENGTH = ' mrs.'.length;
const EMOJI_BOUNDARY_PATTERN = /[\u2600-\u27BF\u{1F000}-\u{1FAFF}]\uFE0F?(?= ?\p{L})/gu;
const WORD_BOUNDARY_PATTERN = /\S(?=\s)|[、，]/gu;

/** The end offset of each match of `pattern` in `line` that leaves a hook long enough to audit. */
function listBoundaries(line: string, pattern: RegExp): number[] {
  return Array.from(line.matchAll(pattern), (match) => match.index + match[0].length).filter(
    (offset) => offset >= MIN_AUDIT_LENGTHS.hook,
  );
}

/** The first line of `text`. A line too short for a hook, such as "POV:", extends into the next. */
function getOpeningLine(text: string): string {
  for (const { index } of text.matchAll(/\n+/g)) {
    const line = text.slice(0, index).trimEnd();
    if (line.length >= MIN_AUDIT_LENGTHS.hook) return line;
  }
  return text;
}

function findSentenceBoundary(line: string): number | undefined {
  return listBoundaries(line, SENTENCE_END_PATTERN).find((offset) => {
    const suffix = line.slice(Math.max(offset - MAX_ABBREVIATION_LENGTH, 0), offset);
    return !ABBREVIATION_PATTERN.test(suffix);
  });
}

/** The offset after an emoji, or else a word, that leaves a body long enough to audit. */
function findFragmentBoundary(text: string): number | undefined {
  const prefix = text.slice(0, MAX_HOOK_LINE_LENGTH);

  return (
    listBoundaries(prefix, EMOJI_BOUNDARY_PATTERN).find((offset) => hasBodyAfter(text, offset)) ??
    listBoundaries(prefix, WORD_BOUNDARY_PATTERN).findLast(
      (offset) => offset <= MAX_HOOK_FRAGMENT_LENGTH && hasBodyAfter(text, offset),
    )
  );
}

function hasBodyAfter(text: string, offset: number): boolean {
  return text.slice(offset).trim().length >= MIN_AUDIT_LENGTHS.body;
}

function getHookLength(text: string): number {
  const line = getOpeningLine(text);
  const hasMoreProse = splitHashtagBlock(text.slice(line.length)).prose.trim() !== '';
  if (hasMoreProse && line.length <= MAX_HOOK_LINE_LENGTH) return line.length;

  const sentenceBoundary = findSentenceBoundary(line);
  if (sentenceBoundary !== undefined) return sentenceBoundary;
  if (hasBodyAfter(text, line.length)) return line.length;
  return findFragmentBoundary(text) ?? line.length;
}

/**
 * Takes the first line or sentence of a pasted post as its hook, and the rest as its body. A post
 * that is one sentence is split inside that sentence.
 */
export function splitPastedText(pastedText: string): Pick<DraftContent, 'hook' | 'body'> {
  const text = pastedText.replace(/\r\n?|[\u2028\u2029]/g, '\n').trim();
  const hookLength = getHookLength(text);

  return { hook: text.slice(0, hookLength).trim(), body: text.slice(hookLength).trim() };
}
