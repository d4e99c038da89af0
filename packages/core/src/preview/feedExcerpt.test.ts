import { expect, test } from 'vitest';

import { getFeedExcerpt } from './feedExcerpt.ts';

const blankFields = { platform: 'instagram', hook: '', body: '', cta: '' };

test('a blank post is not truncated', () => {
  expect(getFeedExcerpt(blankFields)).toEqual({
    visibleText: '',
    isTruncated: false,
    isHookCut: false,
  });
});

const CHARACTER_LIMITS = [
  ['instagram', 125],
  ['tiktok', 80],
  ['youtube', 70],
  ['linkedin', 140],
];

test.each(CHARACTER_LIMITS)('%s shows a whole hook of %i characters', (platform, limit) => {
  const hook = 'a'.repeat(limit);

  expect(getFeedExcerpt({ ...blankFields, platform, hook, body: 'Body' })).toMatchObject({
    visibleText: hook,
    isHookCut: false,
  });
});

test.each(CHARACTER_LIMITS)('%s cuts a hook after %i characters', (platform, limit) => {
  expect(getFeedExcerpt({ ...blankFields, platform, hook: 'a'.repeat(limit + 1) })).toEqual({
    visibleText: 'a'.repeat(limit),
    isTruncated: true,
    isHookCut: true,
  });
});

test('on Instagram the blank line after the hook is the last visible line', () => {
  expect(getFeedExcerpt({ ...blankFields, hook: ' Hook ', body: 'Body' })).toEqual({
    visibleText: 'Hook',
    isTruncated: true,
    isHookCut: false,
  });
});

test('LinkedIn shows three lines', () => {
  const fields = { ...blankFields, platform: 'linkedin', hook: 'Hook', body: 'One\nTwo' };

  expect(getFeedExcerpt(fields).visibleText).toBe('Hook\n\nOne');
});

test('a short hook is cut if it has too many lines', () => {
  expect(getFeedExcerpt({ ...blankFields, hook: 'One\nTwo\nThree' }).isHookCut).toBe(true);
});

test('a YouTube description does not truncate the title', () => {
  const fields = { ...blankFields, platform: 'youtube', hook: 'Title', body: 'a'.repeat(500) };

  expect(getFeedExcerpt(fields).isTruncated).toBe(false);
});

test('a word that crosses the limit is hidden whole', () => {
  const fields = { ...blankFields, platform: 'tiktok', hook: `${'a'.repeat(75)} stretches` };

  expect(getFeedExcerpt(fields).visibleText).toBe('a'.repeat(75));
});

test('an emoji sequence at the limit stays whole', () => {
  const fields = { ...blankFields, platform: 'tiktok', hook: `${'あ'.repeat(79)}👩🏽‍💻です` };

  expect(getFeedExcerpt(fields).visibleText).toBe(`${'あ'.repeat(79)}👩🏽‍💻`);
});
