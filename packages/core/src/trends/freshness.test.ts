import { DateTime } from 'luxon';
import { expect, test } from 'vitest';

import { getFreshness } from './freshness.ts';

test.each([
  [23.9, 'new'],
  [24, 'thisWeek'],
  [167.9, 'thisWeek'],
  [168, 'earlier'],
])('a trend observed %d hours ago is %s', (hours, expected) => {
  const now = DateTime.utc(2027, 1, 12);

  expect(getFreshness(now.minus({ hours }).toISO(), now)).toBe(expected);
});
