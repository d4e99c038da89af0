import { expect, test } from 'vitest';

import { createBlankContent } from '../../drafts/draftContent.ts';

import { findAngleBrackets } from './angleBrackets.ts';

function findTip(fields) {
  return findAngleBrackets({ ...createBlankContent('youtube'), ...fields });
}

test('the message names the fields that hold an angle bracket', () => {
  expect(findTip({ hook: 'Tea > coffee', body: 'Thanks <3' }).message).toBe(
    'YouTube won’t accept the < or > in your title and description.',
  );
});

test('the fix substitutes full-width brackets in those fields only', () => {
  expect(findTip({ hook: 'Tea', body: '1 < 2 > 0 <3' }).fix.changes).toEqual({
    body: '1 ＜ 2 ＞ 0 ＜3',
  });
});

test('other platforms accept angle brackets', () => {
  expect(findTip({ platform: 'linkedin', hook: 'Tea > coffee' })).toBeNull();
});
