import { DateTime } from 'luxon';
import { expect, test } from 'vitest';

import { getRemainingGenerationCount } from './quota.ts';

const resetsAt = '2027-01-10T00:00:00.000Z';

test('the remaining count is the limit minus the used count', () => {
  const now = DateTime.fromISO('2027-01-09T23:59:59Z');

  expect(getRemainingGenerationCount({ count: 7, resetsAt }, now)).toBe(43);
});

test('the full limit is available from resetsAt on', () => {
  expect(getRemainingGenerationCount({ count: 50, resetsAt }, DateTime.fromISO(resetsAt))).toBe(50);
});
