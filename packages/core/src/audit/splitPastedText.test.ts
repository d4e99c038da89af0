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

test('a first line too short for a hook extends into the next', () => {
  expect(splitPastedText('POV:\nyou finally stretch\nYour back has waited all day.')).toEqual({
    hook: 'POV:\nyou finally stretch',
    body: 'Your back has waited all day.',
  });
});

test.each([
  ['monday reset 🧘🏽‍♀️✨ five stretches that I do at my desk', 'monday reset 🧘🏽‍♀️✨'],
  ['朝のストレッチ✨椅子から立たずにできる五分間の簡単な運動を紹介します', '朝のストレッチ✨'],
])('"%s" has no sentence end, and is split after its emoji', (text, expectedHook) => {
  expect(splitPastedText(text).hook).toBe(expectedHook);
});

test('a caption without a sentence end or an emoji is split between words', () => {
  const hook = 'the five stretches that I do every single morning before I';
  const body = 'open my laptop and honestly my back has never felt this good';

  expect(splitPastedText(`${hook} ${body}`)).toEqual({ hook, body });
});

test('a split between words leaves a body long enough to audit', () => {
  expect(splitPastedText('POV:\nyou finally stretch after eight hours at a desk ✨')).toEqual({
    hook: 'POV:\nyou finally stretch after',
    body: 'eight hours at a desk ✨',
  });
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
