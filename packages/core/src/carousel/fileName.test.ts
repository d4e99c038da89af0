import { expect, test } from 'vitest';

import { getFileStem } from './fileName.ts';

test.each([
  ['5 Stretches for people', '5-stretches-for-people'],
  ['Before/after: 100%?', 'before-after-100'],
  ['五分間ストレッチ', '五分間ストレッチ'],
  ['🧘🏽‍♀️', 'carousel'],
  ['', 'carousel'],
])('the file stem of "%s" is "%s"', (title, expectedStem) => {
  expect(getFileStem(title)).toBe(expectedStem);
});

test('a long title is cut to 40 characters', () => {
  expect(getFileStem('a'.repeat(500))).toHaveLength(40);
});
