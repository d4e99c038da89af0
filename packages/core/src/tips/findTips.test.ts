import { expect, test } from 'vitest';

import { createBlankContent } from '../drafts/draftContent.ts';
import { PLATFORMS } from '../platforms.ts';

import { findTips } from './findTips.ts';

const goodPost = {
  platform: 'instagram',
  hook: 'Your back isn’t tired. It’s bored.',
  body: 'These five stretches take a minute each, and you never leave your chair.\n\n#desk #yoga',
  cta: 'Which stretch will you try first?',
  slides: [{ heading: '#1 The chair twist', text: 'Hold it for 30 seconds, e.g. during a call.' }],
  script: [{ label: 'Open', text: 'Your back isn’t tired. [pause] It’s bored.', seconds: 3 }],
};

function listTipKinds(content) {
  return findTips(content).map((tip) => tip.kind);
}

test.each(PLATFORMS)('a blank %s draft has no tips', (platform) => {
  expect(findTips(createBlankContent(platform))).toEqual([]);
});

test.each(PLATFORMS)('a good %s post has no tips', (platform) => {
  expect(findTips({ ...goodPost, platform })).toEqual([]);
});

test.each([
  ['Japanese', '東京夜散歩[字幕付き]雨の新宿を歩く', '後で見返せるように保存してね！'],
  ['Chinese', '今天翻车了[捂脸]大家别笑', '记得收藏，明天上班就试试。'],
  [
    'Thai',
    '[รีวิว] ร้านก๋วยเตี๋ยวเรือที่อร่อยที่สุดในย่านนี้ ชามละยี่สิบบาทเท่านั้น ต้องมาลองให้ได้',
    'ลองทำห้าท่านี้ดู กดเซฟไว้เลย',
  ],
  ['Arabic', 'كيف تتعلم البرمجة [دليل كامل] من الصفر', 'احفظ المنشور وشاركه مع صديق.'],
  [
    'Hindi',
    'पनीर बटर मसाला [हिंदी में] रेस्टोरेंट जैसा स्वाद अब घर पर बनाइए सिर्फ़ बीस मिनट में',
    'इस पोस्ट को सेव करें।',
  ],
  ['romanized Hindi', 'Yeh trick aapko kisi ne nahi batayi', 'Is video ko doston ko bhejo.'],
  ['Spanish', 'Mi rutina [publicidad] de mañana', 'Guárdalo, p.ej. para mañana.'],
  ['German', 'Meine Lampe [unbezahlte Werbung] und ich', 'Speichere es dir, z.B. für Montag.'],
  ['Polish', 'To jest to', 'To był trudny rok, ale my się nie poddaliśmy.'],
])('a good post in %s has no tips', (_language, hook, sentence) => {
  const body = `${sentence}\n`.repeat(10);

  expect(findTips({ ...createBlankContent('tiktok'), hook, body })).toEqual([]);
});

test('tips are ordered by severity', () => {
  const body = 'Let’s delve into [topic] at example.com/desk';

  expect(listTipKinds({ ...goodPost, body })).toEqual([
    'unfilledPlaceholder',
    'untappableLink',
    'stockPhrase',
  ]);
});

test.each([
  ['angleBrackets', { platform: 'youtube', hook: 'Tea > coffee', cta: 'Thanks <3' }],
  ['tooManyHashtags', { body: 'Stretch.\n#a #a #b #c #d #e #f' }],
  ['repeatedHashtags', { body: 'Stretch.\n#a #A' }],
  ['untappableLink', { body: 'Full routine: example.com/desk' }],
  ['scriptOverrun', { script: [{ label: 'Open', text: 'word '.repeat(40), seconds: 3 }] }],
])('applying the fix of %s leaves no tips', (kind, fields) => {
  const content = { ...goodPost, ...fields };

  const { fix } = findTips(content).find((tip) => tip.kind === kind);

  expect(findTips({ ...content, ...fix.changes })).toEqual([]);
});
