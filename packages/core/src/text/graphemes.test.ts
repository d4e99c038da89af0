import { expect, test } from 'vitest';

import { truncateGraphemes } from './graphemes.ts';

test.each([
  ['a letter', 'a'],
  ['a decomposed accent', 'e\u0301'],
  ['an emoji with a skin tone and a joiner', '👩🏽‍💻'],
  ['a family emoji', '👨‍👩‍👧‍👦'],
  ['a country flag', '🇵🇹'],
  ['a subdivision flag', '🏴\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}'],
  ['a keycap', '1️⃣'],
  ['a Devanagari conjunct', 'क्षि'],
  ['a Thai syllable', 'น้ำ'],
  ['a decomposed Hangul syllable', '한'.normalize('NFD')],
])('%s counts as one character', (_name, grapheme) => {
  expect(truncateGraphemes(grapheme.repeat(5), 3)).toBe(grapheme.repeat(3));
});

test('text within maxCount is unchanged', () => {
  expect(truncateGraphemes('a\nb', 3)).toBe('a\nb');
});
