import { expect, test } from 'vitest';

import { findTooShortField } from './auditRequirements.ts';

test.each([
  [4, 20, 'hook'],
  [5, 19, 'body'],
  [5, 20, null],
])('with hook length %i and body length %i the short field is %s', (hook, body, expected) => {
  expect(findTooShortField({ hook: 'a'.repeat(hook), body: 'b'.repeat(body) })).toBe(expected);
});
