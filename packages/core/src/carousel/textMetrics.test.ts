import { expect, test } from 'vitest';

import { countLines, measureParagraphs } from './textMetrics.ts';

test.each([
  ['empty text has no lines', '', 0],
  ['a word that does not fit starts the next line', 'aaaa aaaa aaaa aaaa', 2],
  ['a line break starts a line', 'a\n\nb', 3],
  ['Japanese wraps between characters', 'あ'.repeat(25), 3],
  ['a word wider than a line continues on the next ones', 'a'.repeat(40), 3],
])('%s', (_name, text, expectedLineCount) => {
  expect(countLines(measureParagraphs(text), 10)).toBe(expectedLineCount);
});

test('a joined emoji with a skin tone is as wide as a single emoji', () => {
  expect(measureParagraphs('🧘🏽‍♀️')).toEqual(measureParagraphs('🧘'));
});

test('a spacing vowel sign adds width', () => {
  const [[consonant], [syllable]] = measureParagraphs('க\nகா');

  expect(syllable.width).toBeGreaterThan(consonant.width);
});

test('a combining accent adds no width', () => {
  expect(measureParagraphs('cafe\u0301')).toEqual(measureParagraphs('cafe'));
});
