import { expect, test } from 'vitest';

import { getCreatorScore, getScoreBand } from './creatorScore.ts';

test('the Creator Score is the sum of the five sub-scores', () => {
  const subScores = { hook: 14, clarity: 16, retention: 11, cta: 9, platformFit: 15 };

  expect(getCreatorScore(subScores)).toBe(65);
});

test.each([
  [49, 'needsWork'],
  [50, 'solid'],
  [74, 'solid'],
  [75, 'ready'],
])('the score %i is in the band %s', (score, expected) => {
  expect(getScoreBand(score)).toBe(expected);
});
