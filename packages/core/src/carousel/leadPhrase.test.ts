import { expect, test } from 'vitest';

import { getLeadPhrase } from './leadPhrase.ts';

test.each([
  ['5 stretches for people who sit', '5 stretches'],
  ['Your back isn’t tired. It’s bored.', 'Your back isn’t tired.'],
  ['Walk 10,000 steps without trying hard', 'Walk 10,000'],
  ['五分間ストレッチ、椅子でできます。', '五分間ストレッチ、'],
  ['Breathe', 'Breathe'],
  ['', ''],
])('the lead phrase of "%s" is "%s"', (heading, expectedPhrase) => {
  expect(getLeadPhrase(heading)).toBe(expectedPhrase);
});
