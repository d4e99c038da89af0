import { expect, test } from 'vitest';

import { buildFullPostText, buildPostText, buildScriptText, buildSlidesText } from './postText.ts';

const fields = { platform: 'instagram', hook: 'Hook', body: 'Body', cta: 'Ask' };

test('hook, body and call to action are joined by blank lines', () => {
  expect(buildPostText(fields)).toEqual({ title: null, text: 'Hook\n\nBody\n\nAsk' });
});

test('an empty field adds no blank line', () => {
  expect(buildPostText({ ...fields, body: '' }).text).toBe('Hook\n\nAsk');
});

test('the trailing hashtag block comes last', () => {
  const { text } = buildPostText({ ...fields, body: 'Body\n\n#desk #筋トレ\n#5k\n' });

  expect(text).toBe('Hook\n\nBody\n\nAsk\n\n#desk #筋トレ\n#5k');
});

test.each(['#a1 #b2, #c3 ✨', '✨#desk · #posture'])(
  'the decorated hashtags %j come last',
  (line) => {
    const { text } = buildPostText({ ...fields, body: `Body\n${line}` });

    expect(text).toBe(`Hook\n\nBody\n\nAsk\n\n${line}`);
  },
);

test.each(['I love #yoga', 'My rank:\n#1', 'Done\n🎉'])(
  'the body %j has no hashtag block',
  (body) => {
    expect(buildPostText({ ...fields, body }).text).toBe(`Hook\n\n${body}\n\nAsk`);
  },
);

test('line breaks, emoji and accents come out as typed', () => {
  const body = 'Cafe\u0301 👩🏽‍💻\n\n\n  indented';

  expect(buildPostText({ ...fields, body }).text).toContain(body);
});

test('on YouTube the hook is the title', () => {
  expect(buildPostText({ ...fields, platform: 'youtube' })).toEqual({
    title: 'Hook',
    text: 'Body\n\nAsk',
  });
});

test('the full text of a YouTube post starts with its title', () => {
  expect(buildFullPostText({ ...fields, platform: 'youtube' })).toBe('Hook\n\nBody\n\nAsk');
});

test('each slide is one paragraph', () => {
  const slides = [
    { heading: 'Cover', text: '' },
    { heading: 'Twist', text: 'Hold it.' },
  ];

  expect(buildSlidesText(slides)).toBe('Cover\n\nTwist\nHold it.');
});

test('a script section is headed by its label and duration', () => {
  expect(buildScriptText([{ label: 'Open', text: 'Hi.', seconds: 4 }])).toBe('Open (4 s)\nHi.');
});
