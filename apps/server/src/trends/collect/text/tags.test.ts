import { expect, test } from 'vitest';

import { isNoiseTag, selectTags } from './tags.ts';

test.each([
  'fyp',
  'fypシ',
  'ForYouPage',
  'viralvideo',
  'shorts',
  'follow4follow',
  'l4l',
  'instagood',
])('"%s" is noise', (tag) => {
  expect(isNoiseTag(tag)).toBe(true);
});

test.each(['fitness', 'shortstory', 'exploreportugal', 'followthrough', 'instantpot'])(
  '"%s" is a topic',
  (tag) => {
    expect(isNoiseTag(tag)).toBe(false);
  },
);

test('the search term comes first and is not repeated', () => {
  expect(selectTags('yoga', ['#Stretching', 'YOGA'])).toEqual(['yoga', 'stretching']);
});
