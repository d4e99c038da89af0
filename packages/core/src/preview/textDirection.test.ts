import { expect, test } from 'vitest';

import { getTextDirection } from './textDirection.ts';

test.each([
  ['Five minutes', 'ltr'],
  ['خمس دقائق', 'rtl'],
  ['💪 5 דקות', 'rtl'],
  ['Say مرحبا', 'ltr'],
  ['', 'ltr'],
])('the direction of "%s" is %s', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});
