import { expect, test } from 'vitest';

import { fieldTextSchema, hasValidLength, sanitizeText, truncateText } from './storableText.ts';

test('sanitizing removes U+0000', () => {
  expect(sanitizeText('a\0b')).toBe('ab');
});

test('sanitizing replaces a lone surrogate', () => {
  expect(sanitizeText('a\uD83Db')).toBe('a\uFFFDb');
});

test('sanitizing keeps emoji, accents and line breaks', () => {
  expect(sanitizeText('Café 👩🏽‍💻\r\n日本')).toBe('Café 👩🏽‍💻\r\n日本');
});

test.each([
  [50_000, true],
  [50_001, false],
])('a field of %i characters is storable: %s', (length, expected) => {
  expect(fieldTextSchema.safeParse('a'.repeat(length)).success).toBe(expected);
});

test('surrounding whitespace does not count toward a minimum length', () => {
  expect(hasValidLength(' a ', { min: 2, max: 5 })).toBe(false);
});

test('truncating does not split a surrogate pair', () => {
  expect(truncateText('a😀', 2)).toBe('a');
});

test('the field limit counts UTF-16 code units', () => {
  expect(fieldTextSchema.safeParse('😀'.repeat(25_001)).success).toBe(false);
});
