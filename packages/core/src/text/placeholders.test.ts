import { expect, test } from 'vitest';

import { splitPlaceholders } from './placeholders.ts';

test('a placeholder is returned without its brackets', () => {
  expect(splitPlaceholders('I tried [habit] for a week')).toEqual([
    { text: 'I tried ', isPlaceholder: false },
    { text: 'habit', isPlaceholder: true },
    { text: ' for a week', isPlaceholder: false },
  ]);
});

test('adjacent placeholders have no empty segment between them', () => {
  expect(splitPlaceholders('[N][商品名]')).toEqual([
    { text: 'N', isPlaceholder: true },
    { text: '商品名', isPlaceholder: true },
  ]);
});

test.each(['A study [1]', 'Said […] twice', '[ ] Milk', 'Open [end', '[Guide](https://a.example)'])(
  '%j has no placeholder',
  (text) => {
    expect(splitPlaceholders(text)).toEqual([{ text, isPlaceholder: false }]);
  },
);

test('empty text has no segments', () => {
  expect(splitPlaceholders('')).toEqual([]);
});
