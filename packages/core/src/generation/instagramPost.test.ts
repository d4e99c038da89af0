import { expect, test } from 'vitest';

import { getSpokenSeconds } from '../script/scriptTiming.ts';
import { findTooManyHashtags } from '../tips/rules/tooManyHashtags.ts';

import { buildShotListText, completeInstagramPost, convertInstagramPost } from './instagramPost.ts';

const hashtags = ['#a', '#b', '#c', '#d', '#e', '#f'];
const shot = { visual: 'Wide (from the door): you stretch', text: '', seconds: 3 };

test('the first five hashtags are selected', () => {
  expect(completeInstagramPost({ hashtags }).selectedHashtags).toEqual(hashtags.slice(0, 5));
});

test('the default selection does not raise the tip about too many hashtags', () => {
  const content = convertInstagramPost(completeInstagramPost({ hashtags }), 'reel');

  expect(findTooManyHashtags(content)).toBeNull();
});

test('repeated and unfinished hashtags of a partial output are omitted', () => {
  expect(completeInstagramPost({ hashtags: ['#a', '#a', '#'] }).hashtags).toEqual(['#a']);
});

test('a caption with no selected hashtag has no trailing blank line', () => {
  const post = completeInstagramPost({ caption: 'Caption', hashtags }, { selectedHashtags: [] });

  expect(convertInstagramPost(post, 'reel').body).toBe('Caption');
});

test('the visual of a shot is not timed as speech in the script', () => {
  const { script } = convertInstagramPost(completeInstagramPost({ shots: [shot] }), 'reel');

  expect(getSpokenSeconds(script[0].text)).toBe(0);
});

test.each(['carousel', 'single_image'])('the shots of a %s do not become a script', (format) => {
  expect(convertInstagramPost(completeInstagramPost({ shots: [shot] }), format).script).toEqual([]);
});

test('the shot list text numbers the shots and omits a duration of 0', () => {
  const shots = [
    { visual: 'Wide', text: 'Hello', seconds: 3 },
    { visual: 'Close-up', text: '', seconds: 0 },
  ];

  expect(buildShotListText(shots)).toBe('1. Wide (3 s)\nHello\n\n2. Close-up');
});
