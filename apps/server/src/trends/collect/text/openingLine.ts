import { countWords } from '@creator-planner/core/script/scriptTiming';

import { cleanText, EMOJI_PATTERN, shortenText } from './cleanText.ts';

const MIN_WORD_COUNT = 4;

// Captions also end a line with a bullet, spaced dots, or an emoji before a capital or a hashtag.
const LINE_BREAK_PATTERN = new RegExp(
  `\\n|•| {2,}|(?<=\\s)\\.(?=\\s|$)|${EMOJI_PATTERN.source}\\s*(?=[\\p{Lu}#])`,
  'u',
);

/** Links, mentions, credits and requests for engagement, none of which describe the content. */
const PROMOTION_PATTERNS = [
  /https?:|www\.|\w\.com\b|@\w|\b(?:link|links) in (?:my |the )?bio\b/i,
  /\b(?:subscribe|giveaway|merch|copyright|dm (?:me|us|for)|(?:use|promo|discount) code)\b/i,
  /^\W*(?:(?:do |please )?follow(?![ -](?:along|the|these|this))|tag (?:someone|a|your))\b/i,
  /^\W*(?:(?:buy|order|shop|vote) (?:now|here)|check out my|download|repost)\b/i,
  /^\W*(?:(?:photo|video|shot) by\b|credits?\s*:)/i,
];

const sentenceSegmenter = new Intl.Segmenter('und', { granularity: 'sentence' });

export function isCompleteSentence(text: string): boolean {
  return /(?<!\.)\p{Sentence_Terminal}["”’)]?\s*$/u.test(text);
}

function isPromotion(sentence: string): boolean {
  return PROMOTION_PATTERNS.some((pattern) => pattern.test(sentence));
}

/**
 * The first sentence of a caption or description, and further complete ones from the same line
 * that fit in `maxLength`. Returns null if the text opens with promotion or says too little.
 */
export function extractOpeningLine(text: string, maxLength: number): string | null {
  const lines = text.split(LINE_BREAK_PATTERN).map(cleanText);
  const firstLine = lines.find((line) => /\p{L}/u.test(line)) ?? '';

  let openingLine = '';
  for (const { segment } of sentenceSegmenter.segment(firstLine)) {
    const canAppend =
      isCompleteSentence(segment) && (openingLine + segment).trim().length <= maxLength;
    if (isPromotion(segment) || (openingLine && !canAppend)) break;
    openingLine += segment;
  }

  if (countWords(openingLine) < MIN_WORD_COUNT) return null;
  return shortenText(openingLine.trim().replace(/ ?\.{2,}$/, '…'), maxLength);
}
