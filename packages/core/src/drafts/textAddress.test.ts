import { expect, test } from 'vitest';

import { buildDraft } from '../../../../test/support/builders.ts';

import { listDraftTexts } from './draftContent.ts';
import { createTextChanges, getDraftText, getFieldName, listTextAddresses } from './textAddress.ts';

const draft = buildDraft({
  slides: [
    { heading: 'Cover', text: 'Swipe' },
    { heading: 'Twist', text: 'Turn slowly' },
  ],
  script: [{ label: 'Open', text: 'Stay seated', seconds: 4 }],
});

test('every text of a draft has an address', () => {
  const texts = listTextAddresses(draft).map((address) => getDraftText(draft, address));

  expect(texts).toEqual(listDraftTexts(draft));
});

test('setting the text of a slide changes nothing else', () => {
  const changes = createTextChanges(draft, { field: 'slides', index: 1, part: 'text' }, 'Breathe');

  expect(changes).toEqual({ slides: [draft.slides[0], { heading: 'Twist', text: 'Breathe' }] });
});

test('a missing section has empty text', () => {
  expect(getDraftText(draft, { field: 'script', index: 1, part: 'text' })).toBe('');
});

test.each([
  ['hook', 'Title'],
  ['body', 'Description'],
])('on YouTube the %s is named %s', (field, expectedName) => {
  expect(getFieldName({ field }, 'youtube')).toBe(expectedName);
});
