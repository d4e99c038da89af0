import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { splitPastedText } from './splitPastedText.ts';

test('the first line is the hook, even if it has two sentences', () => {
  expect(splitPastedText('Not tired. Bored.\n\nTry these.\nAll five.')).toEqual({
    hook: 'Not tired. Bored.',
    body: 'Try these.\nAll five.',
  });
});

test('a byte order mark, blank lines and CRLF give the same result as clean text', () => {
  expect(splitPastedText('\uFEFF\r\nStop sitting \r\n\r\nTry these.\r\nAll five.\r\n')).toEqual(
    splitPastedText('Stop sitting\n\nTry these.\nAll five.'),
  );
});

test.each([
  ['Sitting all day? Try these five.', 'Sitting all day?'],
  ['stop scrolling. try these five', 'stop scrolling.'],
  ['He said “never again.” Then he did.', 'He said “never again.”'],
  ['Stop right there! 🛑 Try these five.', 'Stop right there! 🛑'],
  ['1. Stand up. 2. Reach.', '1. Stand up.'],
  ['Ask Dr. Google about 5 a.m. runs. Or don’t.', 'Ask Dr. Google about 5 a.m. runs.'],
  ['Lift 2.5 kg from example.com daily. It adds up.', 'Lift 2.5 kg from example.com daily.'],
  ['一日中座っていませんか？五分で終わります。', '一日中座っていませんか？'],
  ['هل تجلس طوال اليوم؟ جرب هذه التمارين.', 'هل تجلس طوال اليوم؟'],
])('the hook of the single line "%s" is its first sentence', (text, expectedHook) => {
  expect(splitPastedText(text).hook).toBe(expectedHook);
});

test('a line followed only by hashtags is split at its first sentence', () => {
  expect(splitPastedText('Sitting all day? Try these.\n\n#desk')).toEqual({
    hook: 'Sitting all day?',
    body: 'Try these.\n\n#desk',
  });
});

test('a long first paragraph is split at its first sentence', () => {
  const text = `Sitting all day? ${'Try these. '.repeat(20)}\n\nSave this.`;

  expect(splitPastedText(text).hook).toBe('Sitting all day?');
});

test('splitting loses nothing but whitespace', () => {
  const unit = fc.constantFrom('word', ' ', '.', '?', '。', '\n', '\r', '🛑', '#tag');

  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const { hook, body } = splitPastedText(text);
      expect((hook + body).replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
    { seed: 1 },
  );
});
