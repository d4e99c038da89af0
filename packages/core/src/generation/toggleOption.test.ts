import { expect, test } from 'vitest';

import { toggleOption } from './toggleOption.ts';

test('an added option takes its position among the options', () => {
  expect(toggleOption(['a', 'b', 'c'], ['c'], 'a')).toEqual(['a', 'c']);
});

test('a selected option is removed', () => {
  expect(toggleOption(['a', 'b', 'c'], ['a', 'c'], 'a')).toEqual(['c']);
});
