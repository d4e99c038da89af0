import { expect, test } from 'vitest';

import { buildIdea } from '../../../../test/support/builders.ts';

import { editOutlineText, editRawText } from './ideaEdits.ts';

test.each([
  ['raw', 'raw'],
  ['structured', 'raw'],
  ['ready', 'ready'],
])('editing the raw text of a %s idea leaves it %s', (stage, expected) => {
  expect(editRawText(buildIdea({ stage }), 'Edited').stage).toBe(expected);
});

test('outline lines beyond the limit are kept in the last point', () => {
  const text = Array.from({ length: 22 }, (_, index) => index + 1).join('\n');

  expect(editOutlineText(text).outline.slice(18)).toEqual(['19', '20\n21\n22']);
});
