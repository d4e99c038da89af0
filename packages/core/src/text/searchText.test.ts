import { expect, test } from 'vitest';

import { createSearchFilter } from './searchText.ts';

const filterItems = createSearchFilter((item) => item.text);

test.each([
  ['case', 'Desk Reset', 'desk reset'],
  ['accents', 'Café crème', 'cafe creme'],
  ['word order', 'five desk stretches', 'stretches five'],
  ['the apostrophe style', 'It’s bored', "it's"],
])('search ignores %s', (_difference, text, query) => {
  expect(filterItems([{ text }], query)).toEqual([{ text }]);
});

test('search requires every word of the query', () => {
  expect(filterItems([{ text: 'desk reset' }], 'desk yoga')).toEqual([]);
});
