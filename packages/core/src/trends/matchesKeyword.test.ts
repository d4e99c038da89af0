import { expect, test } from 'vitest';

import { buildTrend } from '../../../../test/support/builders.ts';

import { matchesKeyword } from './matchesKeyword.ts';

test.each([{ title: 'My POV video' }, { tags: ['pov'] }, { hookPattern: 'POV: you [action]' }])(
  'a keyword matches %o without case',
  (fields) => {
    expect(matchesKeyword(buildTrend(fields), 'Pov')).toBe(true);
  },
);

test('a keyword does not match the summary', () => {
  expect(matchesKeyword(buildTrend({ summary: 'POV' }), 'POV')).toBe(false);
});

test.each([
  ['day in my life', 'Day-in-my-life in 7 cuts'],
  ['don’t skip', "Don't skip this"],
])('the keyword "%s" matches the title "%s"', (keyword, title) => {
  expect(matchesKeyword(buildTrend({ title }), keyword)).toBe(true);
});
