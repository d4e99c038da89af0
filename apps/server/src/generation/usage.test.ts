import { DateTime } from 'luxon';
import { expect, test } from 'vitest';

import { getQuotaDay } from './usage.ts';

const MIDNIGHT_IN_TOKYO = DateTime.fromISO('2027-03-01T00:00:00+09:00');

test('the quota day changes at midnight, also if the clock is set back afterwards', () => {
  const times = [MIDNIGHT_IN_TOKYO.minus(1), MIDNIGHT_IN_TOKYO, MIDNIGHT_IN_TOKYO.minus(1)];

  const days = times.map((time) => getQuotaDay('Asia/Tokyo', time).day);

  expect(days).toEqual(['2027-02-28', '2027-03-01', '2027-02-28']);
});
