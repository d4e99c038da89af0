import { expect, test } from 'vitest';

import { convertCapitals } from './cleanText.ts';

test.each([
  ['THE BEST HIIT WORKOUT IN LISBON', 'The Best HIIT Workout in Lisbon'],
  ['DON’T SKIP PART II', 'Don’t Skip Part II'],
  ['My ONLY rule', 'My ONLY rule'],
  ['NASAの宇宙食', 'NASAの宇宙食'],
])('the capitals of %j become %j', (text, expected) => {
  expect(convertCapitals(text)).toBe(expected);
});
