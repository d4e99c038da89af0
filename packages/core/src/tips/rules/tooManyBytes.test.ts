import { expect, test } from 'vitest';

import { createBlankContent } from '../../drafts/draftContent.ts';

import { findTooManyBytes } from './tooManyBytes.ts';

function findTip(fields) {
  return findTooManyBytes({ ...createBlankContent('youtube'), ...fields });
}

test('a description of exactly 5,000 bytes fits', () => {
  expect(findTip({ hook: 'Title', body: 'é'.repeat(2_500) })).toBeNull();
});

test('the message says how much to trim', () => {
  expect(findTip({ body: 'あ'.repeat(2_000) }).message).toContain('by about 17%');
});

test('a description over the character limit is left to the counter', () => {
  expect(findTip({ body: 'a'.repeat(5_001) })).toBeNull();
});

test('other platforms have no byte limit', () => {
  expect(findTip({ platform: 'linkedin', body: 'あ'.repeat(2_000) })).toBeNull();
});
