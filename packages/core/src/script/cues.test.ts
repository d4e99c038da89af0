import { expect, test } from 'vitest';

import { buildCueSheet } from './cues.ts';

function buildSheet(...sections) {
  return buildCueSheet(
    sections.map((section) => ({ label: 'Open', text: 'Hello.', seconds: 10, ...section })),
  );
}

function listCueTexts(text) {
  return buildSheet({ text }).cues.map((cue) => cue.text);
}

test('a section starts when the seconds of the preceding sections have passed', () => {
  const { cues } = buildSheet({ seconds: 4 }, { seconds: 10 }, { seconds: 6 });

  expect(cues.map((cue) => cue.startSeconds)).toEqual([0, 4, 14]);
});

test('the seconds of a section are divided among its sentences by length', () => {
  const { cues } = buildSheet({ text: 'Stop. Now lean right.', seconds: 8 });

  expect(cues.map((cue) => cue.startSeconds)).toEqual([0, 2]);
});

test('a section without seconds is timed at speaking pace', () => {
  expect(buildSheet({ text: 'word '.repeat(25), seconds: 0 }).totalSeconds).toBe(10);
});

test('a stage direction without seconds lasts one second', () => {
  expect(buildSheet({ text: '[close-up]', seconds: 0 }).totalSeconds).toBe(1);
});

test('stage directions take none of the seconds of a section', () => {
  const text = '(Side view: you, slumped) Stop. [Sit up. Slowly.] Now lean right.';

  const { cues } = buildSheet({ text, seconds: 8 });

  expect(cues.map((cue) => cue.startSeconds)).toEqual([0, 2]);
});

test('a stage direction before the first sentence belongs to the heading', () => {
  const { cues } = buildSheet({ text: '(Side view)\nSit tall.' });

  expect(cues).toMatchObject([
    { text: 'Sit tall.', heading: { stageDirections: ['(Side view)'] } },
  ]);
});

test('a stage direction keeps the punctuation that follows it', () => {
  const { cues } = buildSheet({ text: 'Lean back (slowly).' });

  expect(cues).toMatchObject([{ text: 'Lean back', stageDirections: ['(slowly).'] }]);
});

test('a blank section takes no time', () => {
  expect(buildSheet({ text: ' \n', seconds: 5 }, { seconds: 3 }).totalSeconds).toBe(3);
});

test('only the first cue of a section has its label', () => {
  const { cues } = buildSheet({ label: 'Move 1', text: 'Sit tall. Lean back.' });

  expect(cues.map((cue) => cue.heading?.label)).toEqual(['Move 1', undefined]);
});

test('a section without a label is labelled with its number', () => {
  expect(buildSheet({}, { label: '' }).cues[1].heading.label).toBe('Section 2');
});

test.each([
  ['sentences', 'Ready? Say “go.” Then move', ['Ready?', 'Say “go.”', 'Then move']],
  ['lines', 'Up\r\n\r\nDown', ['Up', 'Down']],
  ['no decimal point', 'Walk 2.5 km a day.', ['Walk 2.5 km a day.']],
  ['no list number', '1. Sit tall.', ['1. Sit tall.']],
  ['Japanese sentences', '背筋を伸ばす。息を吐く。', ['背筋を伸ばす。', '息を吐く。']],
])('cues divide at %s', (_name, text, expectedTexts) => {
  expect(listCueTexts(text)).toEqual(expectedTexts);
});

test('a long text without punctuation is divided into short cues', () => {
  const lengths = listCueTexts('and then '.repeat(500)).map((text) => text.length);

  expect(Math.max(...lengths)).toBeLessThan(210);
});

test('a long text without spaces loses no character', () => {
  const text = 'สวัสดี💪'.repeat(500);

  expect(listCueTexts(text).join('')).toBe(text);
});
