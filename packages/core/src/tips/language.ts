import { countWords } from '../script/scriptTiming.ts';

// Words that are also frequent in another language (Dutch "is", Polish "to") are not listed.
const ENGLISH_WORD_PATTERN =
  /(?:^|\s)(?:the|and|you|your|that|this|these|with|it|were|what|when|how|not|from|they|our|would|every|about|if|one|just|i(?=['’]))(?=[\s.,!?'’]|$)/gi;

const MIN_ENGLISH_WORD_SHARE = 0.08;
const SAMPLE_LENGTH = 1_000;

/** Counts the function words in `text` that identify it as English. */
export function countEnglishWords(text: string): number {
  return text.match(ENGLISH_WORD_PATTERN)?.length ?? 0;
}

/** A rule that depends on English wording uses this to skip other languages. */
export function isEnglish(text: string): boolean {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const englishWordCount = countEnglishWords(sample);
  return englishWordCount > 1 && englishWordCount >= countWords(sample) * MIN_ENGLISH_WORD_SHARE;
}
