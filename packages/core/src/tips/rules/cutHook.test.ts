import { expect, test } from 'vitest';

import { createBlankContent } from '../../drafts/draftContent.ts';

import { findCutHook } from './cutHook.ts';

function findTip(fields) {
  return findCutHook({ ...createBlankContent('tiktok'), ...fields });
}

test('the message quotes the hidden end of the hook', () => {
  expect(findTip({ hook: `${'a'.repeat(78)} the best part` }).message).toBe(
    'TikTok is likely to hide the end of your hook, “the best part”, behind “more”.',
  );
});

test('on YouTube the hook is called the title', () => {
  expect(findTip({ platform: 'youtube', hook: `${'a'.repeat(70)} in 2 days` }).message).toBe(
    'YouTube is likely to cut “in 2 days” off the end of your title.',
  );
});

test('a truncated body is not reported', () => {
  expect(findTip({ hook: 'Short', body: 'word '.repeat(100) })).toBeNull();
});
