import { expect, test } from 'vitest';

import { buildThumbnailText, completeVideoIdeas } from './videoIdeas.ts';

const concept = { subject: 'You', overlayText: 'Worth it?', emotion: 'joy' };

test('a streaming title over 70 characters is dropped, not cut', () => {
  const titles = ['a'.repeat(70), 'b'.repeat(71)];

  expect(completeVideoIdeas({ titles }).titles).toEqual([titles[0]]);
});

test('a streaming concept with more than four overlay words is dropped', () => {
  const thumbnails = [concept, { ...concept, overlayText: 'one two three four five' }];

  expect(completeVideoIdeas({ thumbnails }).thumbnails).toEqual([concept]);
});

test('a concept whose emotion is still being written is omitted', () => {
  const thumbnails = [{ ...concept, emotion: 'surp' }];

  expect(completeVideoIdeas({ thumbnails }).thumbnails).toEqual([]);
});

test('a star on a title that the final output lacks is dropped', () => {
  const ideas = completeVideoIdeas({ titles: ['B', 'C'] }, { starredTitles: ['A', 'B'] });

  expect(ideas.starredTitles).toEqual(['B']);
});

test('the text of a concept without an overlay has no empty quotes', () => {
  expect(buildThumbnailText({ ...concept, overlayText: '' })).toBe('You · Joy');
});
