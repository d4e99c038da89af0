import { expect, test } from 'vitest';

import { createBlankContent } from '../../drafts/draftContent.ts';

import { findOverfullSlide } from './overfullSlide.ts';

function findTip(fields) {
  return findOverfullSlide({ ...createBlankContent('instagram'), ...fields });
}

const fullSlide = { heading: 'Heading', text: 'word '.repeat(49) };
const overfullSlide = { ...fullSlide, heading: 'Longer heading' };

test('a slide of 50 words is not reported', () => {
  expect(findTip({ slides: [fullSlide] })).toBeNull();
});

test('the message names the slide', () => {
  expect(findTip({ slides: [fullSlide, overfullSlide] }).message).toMatch(
    /^Slide 2 has more than 50 words/,
  );
});

test('the message names several slides', () => {
  expect(findTip({ slides: [overfullSlide, fullSlide, overfullSlide] }).message).toMatch(
    /^Slides 1 and 3 have/,
  );
});

test('a slide without spaces can be overfull', () => {
  expect(findTip({ slides: [{ heading: '', text: '拉伸'.repeat(60) }] }).kind).toBe(
    'overfullSlide',
  );
});
