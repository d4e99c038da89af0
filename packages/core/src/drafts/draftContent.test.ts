import { expect, test } from 'vitest';

import { buildDraft } from '../../../../test/support/builders.ts';

import { createBlankContent, getDraftTitle, hashDraftContent } from './draftContent.ts';

test('a draft without a hook is titled by the first line of its body', () => {
  expect(getDraftTitle(buildDraft({ hook: ' ', body: '\nFirst\nSecond' }))).toBe('First');
});

test('a blank draft is untitled', () => {
  expect(getDraftTitle(createBlankContent('tiktok'))).toBe('Untitled draft');
});

test.each([
  { body: 'Edited' },
  { platform: 'linkedin' },
  { slides: [{ heading: 'Cover', text: '' }] },
  { script: [{ label: 'Open', text: 'Hello', seconds: 3 }] },
])('the content hash changes with %o', (edit) => {
  expect(hashDraftContent(buildDraft(edit))).not.toBe(hashDraftContent(buildDraft()));
});

test('the content hash ignores the order of object keys', () => {
  const original = buildDraft({ slides: [{ heading: 'a', text: 'b' }] });
  const reordered = buildDraft({ slides: [{ text: 'b', heading: 'a' }] });

  expect(hashDraftContent(reordered)).toBe(hashDraftContent(original));
});
