import { expect, test } from 'vitest';

import { formatList, quoteText } from './messageText.ts';

test('a quote is one line', () => {
  expect(quoteText(' One\n\ntwo ')).toBe('“One two”');
});

test('a long quote ends with an ellipsis', () => {
  expect(quoteText('a'.repeat(41))).toBe(`“${'a'.repeat(40)}…”`);
});

test.each([
  [[1], '1'],
  [[1, 2], '1 and 2'],
  [[1, 2, 3], '1, 2 and 3'],
  [[1, 2, 3, 4, 5], '1, 2, 3 and 2 more'],
])('the list %j is formatted as %j', (items, expectedText) => {
  expect(formatList(items, String)).toBe(expectedText);
});
