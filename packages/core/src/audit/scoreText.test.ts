import { expect, test } from 'vitest';

import { describeNextBand, describeScoreChange } from './scoreText.ts';

test.each([
  [53, 'Up 12 since your last audit.'],
  [70, 'Down 5 since your last audit.'],
  [65, 'Same as your last audit.'],
])('a score of 65 after %i reads "%s"', (previousScore, expectedText) => {
  expect(describeScoreChange(65, previousScore)).toBe(expectedText);
});

test.each([
  [49, '1 more to reach Solid.'],
  [50, '25 more to reach Ready.'],
  [75, 'This one is good to go.'],
])('the distance from %i to the next band reads "%s"', (score, expectedText) => {
  expect(describeNextBand(score)).toBe(expectedText);
});
