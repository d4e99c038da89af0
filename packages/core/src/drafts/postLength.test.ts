import { describe, expect, test } from 'vitest';

import { findLengthViolation } from './postLength.ts';

const blankFields = { hook: '', body: '', cta: '' };

describe.each([
  ['instagram', 2_200],
  ['tiktok', 2_200],
  ['linkedin', 3_000],
  ['youtube', 5_000],
])('%s', (platform, limit) => {
  test(`allows ${limit} characters`, () => {
    expect(findLengthViolation({ ...blankFields, platform, body: 'a'.repeat(limit) })).toBeNull();
  });

  test(`rejects ${limit + 1} characters`, () => {
    const fields = { ...blankFields, platform, body: 'a'.repeat(limit + 1) };

    expect(findLengthViolation(fields)).toEqual({ part: 'text', excessLength: 1 });
  });
});

test('a YouTube title over 100 characters is a violation', () => {
  const fields = { ...blankFields, platform: 'youtube', hook: 'a'.repeat(101) };

  expect(findLengthViolation(fields)).toEqual({ part: 'title', excessLength: 1 });
});

test('length is counted in UTF-16 code units', () => {
  const fields = { ...blankFields, platform: 'tiktok', body: '😀'.repeat(1_101) };

  expect(findLengthViolation(fields).excessLength).toBe(2);
});
