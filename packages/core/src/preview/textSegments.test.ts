import { expect, test } from 'vitest';

import { listSegmentTexts, splitTextSegments } from './textSegments.ts';

test('text is split at mentions, links and hashtags', () => {
  expect(splitTextSegments('With @desk.club: example.com/desk #yoga!')).toEqual([
    { kind: 'text', text: 'With ' },
    { kind: 'mention', text: '@desk.club' },
    { kind: 'text', text: ': ' },
    { kind: 'link', text: 'example.com/desk' },
    { kind: 'text', text: ' ' },
    { kind: 'hashtag', text: '#yoga' },
    { kind: 'text', text: '!' },
  ]);
});

test.each(['#5k', '#筋トレ', '#योगाभ्यास', '#ออกกำลังกาย', '#صباح_الخير', '#cafe\u0301'])(
  '%j is one hashtag',
  (text) => {
    expect(splitTextSegments(text)).toEqual([{ kind: 'hashtag', text }]);
  },
);

test('hashtags need no space between them', () => {
  expect(listSegmentTexts('#desk#yoga', 'hashtag')).toEqual(['#desk', '#yoga']);
});

test.each([
  ['See https://example.com/a?b=1#top.', 'https://example.com/a?b=1#top'],
  ['(www.example.de)', 'www.example.de'],
  ['Seen example.com?', 'example.com'],
  ['At shop.example.co.uk, today', 'shop.example.co.uk'],
  ['Go to example.ly/desk!', 'example.ly/desk'],
  ['example.com/@desk', 'example.com/@desk'],
  ['詳しくはexample.com/deskをご覧ください', 'example.com/desk'],
])('the link in %j is %j', (text, expectedLink) => {
  expect(listSegmentTexts(text, 'link')).toEqual([expectedLink]);
});

test.each(['Thanks @desk_club.', '@desk_clubさんと'])(
  'the mention in %j ends with the handle',
  (text) => {
    expect(listSegmentTexts(text, 'mention')).toEqual(['@desk_club']);
  },
);

test.each([
  'My #1 rule',
  'C# and F#m',
  '#️⃣',
  'Meet @ 5',
  'hello@example.com',
  'first.last@my-shop.example.com',
  'e.g. this, i.e. that, z.B. das',
  'Open notes.pdf, logo.ai or README.md',
  'Node.js/React and ASP.NET',
  '$4.99/month for v2.1',
  'Listo.me encanta, ayer.comí bien',
  'Awww...cute',
])('%j is plain text', (text) => {
  expect(splitTextSegments(text)).toEqual([{ kind: 'text', text }]);
});
