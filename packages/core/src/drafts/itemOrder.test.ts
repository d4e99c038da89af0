import { expect, test } from 'vitest';

import { insertItem, moveItem } from './itemOrder.ts';

test.each([
  [0, 1, ['b', 'a', 'c']],
  [2, 0, ['c', 'a', 'b']],
])('an item moves from index %i to index %i', (fromIndex, toIndex, expectedItems) => {
  expect(moveItem(['a', 'b', 'c'], fromIndex, toIndex)).toEqual(expectedItems);
});

test('moving a missing item changes nothing', () => {
  expect(moveItem(['a', 'b'], 2, 0)).toEqual(['a', 'b']);
});

test('an item inserted past the end is appended', () => {
  expect(insertItem(['a'], 3, 'b')).toEqual(['a', 'b']);
});
