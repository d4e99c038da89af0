const FLAG = /[\u{1F1E6}-\u{1F1FF}]{2}/u.source;

/** What continues a grapheme cluster. Hermes has no `Intl.Segmenter`. */
const CONTINUATION = [
  // A zero-width joiner and the character that it joins
  /\u200D\S?/u,
  // An Indic virama and the consonant that it joins
  /[\u094D\u09CD\u0ACD\u0B4D\u0C4D\u0D4D\u1039\u17D2]\p{L}/u,
  // A combining mark, variation selector or zero-width non-joiner
  /[\p{M}\u200C]/u,
  // A skin tone, or a tag character of a subdivision flag
  /[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]/u,
  // Thai and Lao "am", Hangul vowel and final jamo, and half-width voicing marks
  /[\u0E33\u0EB3\u1160-\u11FF\uFF9E\uFF9F]/u,
]
  .map((pattern) => pattern.source)
  .join('|');

const GRAPHEME_PATTERN = new RegExp(`(?:${FLAG}|[^])(?:${CONTINUATION})*`, 'gu');

/** Cuts `text` to `maxCount` user-perceived characters. */
export function truncateGraphemes(text: string, maxCount: number): string {
  let count = 0;
  for (const match of text.matchAll(GRAPHEME_PATTERN)) {
    if (count === maxCount) return text.slice(0, match.index);
    count += 1;
  }
  return text;
}
