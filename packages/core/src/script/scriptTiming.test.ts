import { expect, test } from 'vitest';

import {
  countWords,
  getSectionSeconds,
  getSectionStartOffsets,
  getSpokenSeconds,
} from './scriptTiming.ts';

test.each([
  ['', 0],
  ['  Sit   up\nstraight. ', 3],
  ['It’s a 5-minute routine', 4],
  ['Wait—really…yes', 3],
  ['Go 🔥 - now !', 2],
  ['¿Qué tal estás?', 3],
  ['आज क्या बनाएँ', 3],
  ['صباح الخير', 2],
])('%j has %i words', (text, expectedCount) => {
  expect(countWords(text)).toBe(expectedCount);
});

test.each([
  ['今天我们学习做饭。', 4],
  ['毎朝ストレッチをします', 4],
  ['สวัสดีทุกคน', 3],
  ['iPhone拍照技巧', 3],
])('the unspaced text %j is estimated at %i words', (text, expectedCount) => {
  expect(countWords(text)).toBe(expectedCount);
});

test('150 words take a minute to say', () => {
  expect(getSpokenSeconds('word '.repeat(150))).toBe(60);
});

test('a spoken duration is rounded up', () => {
  expect(getSpokenSeconds('Hello')).toBe(1);
});

test.each(['[long pause, look at camera]', '(points at the screen)', '（カメラを見る）'])(
  'the stage direction %j takes no time',
  (text) => {
    expect(getSpokenSeconds(text)).toBe(0);
  },
);

test('a section without seconds lasts as long as its text takes to say', () => {
  expect(getSectionSeconds({ text: 'word '.repeat(10), seconds: 0 })).toBe(4);
});

test('each section starts when the previous one ends', () => {
  const script = [3, 12, 5].map((seconds) => ({ text: 'Hello', seconds }));

  expect(getSectionStartOffsets(script)).toEqual([0, 3, 15]);
});
