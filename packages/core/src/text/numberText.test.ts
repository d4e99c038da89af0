import { expect, test } from 'vitest';

import { formatCompactNumber, formatCount } from './numberText.ts';

test.each([
  [999, '999'],
  [1_000, '1K'],
  [48_260, '48.3K'],
  [999_999, '1M'],
])('%i is abbreviated as %s', (value, expected) => {
  expect(formatCompactNumber(value)).toBe(expected);
});

test.each([
  [1, '1 draft'],
  [2_000, '2,000 drafts'],
])('a count of %i reads %s', (count, expected) => {
  expect(formatCount(count, 'draft')).toBe(expected);
});
