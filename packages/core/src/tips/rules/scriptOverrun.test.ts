import { expect, test } from 'vitest';

import { createBlankContent } from '../../drafts/draftContent.ts';

import { findScriptOverrun } from './scriptOverrun.ts';

function findTip(fields) {
  return findScriptOverrun({ ...createBlankContent('tiktok'), ...fields });
}

function buildSection({ label = 'Intro', wordCount, seconds }) {
  return { label, text: 'word '.repeat(wordCount), seconds };
}

test('the message names the section and both durations', () => {
  expect(findTip({ script: [buildSection({ wordCount: 31, seconds: 10 })] }).message).toBe(
    'At a natural pace, you need more time to say “Intro” (about 13 seconds, not 10).',
  );
});

test('a section without a label is named by its number', () => {
  expect(
    findTip({ script: [buildSection({ label: '', wordCount: 31, seconds: 10 })] }).message,
  ).toContain('section 1');
});

test('a section that a fast speaker can finish is not reported', () => {
  expect(findTip({ script: [buildSection({ wordCount: 30, seconds: 10 })] })).toBeNull();
});

test('a section without a duration is not reported', () => {
  expect(findTip({ script: [buildSection({ wordCount: 30, seconds: 0 })] })).toBeNull();
});

test('the fix extends only the sections that overrun', () => {
  const script = [50, 5, 25].map((wordCount) => buildSection({ wordCount, seconds: 5 }));

  const { changes } = findTip({ script }).fix;

  expect(changes.script.map((section) => section.seconds)).toEqual([20, 5, 10]);
});

test('there is no fix beyond the maximum section duration', () => {
  expect(findTip({ script: [buildSection({ wordCount: 9_500, seconds: 5 })] })).not.toHaveProperty(
    'fix',
  );
});
