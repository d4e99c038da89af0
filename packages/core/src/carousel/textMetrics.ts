// Han, kana, Hangul and full-width forms.
const FULL_WIDTH = '\\u2E80-\\uD7AF\\uF900-\\uFAFF\\uFF00-\\uFFEF';
const EMOJI = '\\u2300-\\u2BFF\\u{1F000}-\\u{1FAFF}';

/** Advance widths in em, rounded up across the slide fonts. The first match applies. */
const CHARACTER_WIDTHS = [
  { pattern: /[ijlI.,:;'‘’!|]/, width: 0.3 },
  { pattern: /[frt()-]/, width: 0.42 },
  { pattern: /[mwMW@%—…]/, width: 0.96 },
  { pattern: /[a-z\u00DF-\u00FF\u0590-\u06FF]/, width: 0.59 },
  { pattern: /[\d\u03AC-\u03CE\u0430-\u045F]/, width: 0.65 },
  // Tamil, Malayalam and Sinhala
  { pattern: /[\u0B80-\u0BFF\u0D05-\u0DFF]/, width: 0.9 },
  { pattern: new RegExp(`[${FULL_WIDTH}]`, 'u'), width: 1 },
  { pattern: new RegExp(`[${EMOJI}]`, 'u'), width: 1.35 },
];
const DEFAULT_WIDTH = 0.74;
const SPACE_WIDTH = 0.28;

// Non-spacing marks, skin tones and joined emoji are drawn inside the preceding character.
const ZERO_WIDTH_PATTERN = /\p{Mn}|[\u{1F3FB}-\u{1F3FF}]|\u200D\S/gu;

// A line can break at whitespace, and around any full-width character or emoji.
const WORD_PATTERN = new RegExp(
  `([${FULL_WIDTH}${EMOJI}]|[^\\s${FULL_WIDTH}${EMOJI}]+)(\\s*)`,
  'gu',
);

/** In em. */
export interface WordMetrics {
  width: number;
  trailingSpaceWidth: number;
}

function estimateWordWidth(word: string): number {
  let width = 0;
  for (const character of word) {
    width +=
      CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character))?.width ?? DEFAULT_WIDTH;
  }
  return width;
}

/** The estimated width of each word, by paragraph. */
export function measureParagraphs(text: string): WordMetrics[][] {
  if (text === '') return [];

  return text
    .replace(ZERO_WIDTH_PATTERN, '')
    .split('\n')
    .map((paragraph) =>
      Array.from(paragraph.matchAll(WORD_PATTERN), ([, word = '', spaces = '']) => ({
        width: estimateWordWidth(word),
        trailingSpaceWidth: spaces.length * SPACE_WIDTH,
      })),
    );
}

/** Wraps `paragraphs` at `lineWidth` em. A word wider than a line continues on the next ones. */
export function countLines(paragraphs: readonly WordMetrics[][], lineWidth: number): number {
  let lineCount = paragraphs.length;

  for (const words of paragraphs) {
    let offset = 0;
    for (const { width, trailingSpaceWidth } of words) {
      if (offset > 0 && offset + width > lineWidth) {
        lineCount += 1;
        offset = 0;
      }
      const breakCount = Math.ceil(width / lineWidth) - 1;
      lineCount += breakCount;
      offset += width - breakCount * lineWidth + trailingSpaceWidth;
    }
  }
  return lineCount;
}
