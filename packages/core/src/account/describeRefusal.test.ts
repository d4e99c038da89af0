import { expect, test } from 'vitest';

import { buildDraft } from '../../../../test/support/builders.ts';

import { describeRefusal } from './describeRefusal.ts';

test('overlong text in a nested field is named as the cause', () => {
  const draft = buildDraft({ slides: [{ heading: '', text: 'a'.repeat(50_001) }] });

  expect(describeRefusal('invalid', draft)).toMatch(/over 50,000 characters/);
});

test.each([
  ['too_large', /split it in two/],
  ['missing_draft', /draft hasn’t synced/],
  ['record_limit', /no room/],
  ['invalid', /Edit it, or try again/],
])('the reason %s has its own advice', (reason, expectedText) => {
  expect(describeRefusal(reason, buildDraft({ body: 'a'.repeat(50_000) }))).toMatch(expectedText);
});
