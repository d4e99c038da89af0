import { expect, test } from 'vitest';

import { buildLibraryItem } from '../../../../test/support/builders.ts';

import { addTags, countTags } from './tags.ts';

test.each([
  [' story , quick win,', ['story', 'quick win']],
  ['#story #reel,#tips', ['story', 'reel', 'tips']],
  ['筋トレ、朝活', ['筋トレ', '朝活']],
  ['C#', ['C#']],
  [' , #', []],
])('"%s" is parsed as %j', (text, expectedTags) => {
  expect(addTags([], text)).toEqual({ tags: expectedTags, rejectedTags: [] });
});

test('a tag that differs only in case or accents is not added again', () => {
  expect(addTags(['Café'], 'cafe')).toEqual({ tags: ['Café'], rejectedTags: [] });
});

test('a tag is rejected from 41 characters on', () => {
  expect(addTags([], `${'a'.repeat(41)},${'b'.repeat(40)}`)).toEqual({
    tags: ['b'.repeat(40)],
    rejectedTags: [{ tag: 'a'.repeat(41), reason: 'tooLong' }],
  });
});

test('the 21st tag is rejected', () => {
  const currentTags = Array.from({ length: 19 }, (_, index) => `tag ${index}`);

  expect(addTags(currentTags, 'last, extra')).toEqual({
    tags: [...currentTags, 'last'],
    rejectedTags: [{ tag: 'extra', reason: 'tooMany' }],
  });
});

test('tags are counted across spellings, most frequent first', () => {
  const items = [
    buildLibraryItem({ tags: ['reel', 'story'] }),
    buildLibraryItem({ tags: ['Story'] }),
  ];

  expect(countTags(items)).toEqual([
    { tag: 'story', itemCount: 2 },
    { tag: 'reel', itemCount: 1 },
  ]);
});
