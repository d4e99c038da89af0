import { expect, test } from 'vitest';

import { buildDraft } from '../../../../../test/support/builders.ts';

import { resolvePassages } from './resolvePassages.ts';

const draft = buildDraft({
  hook: 'Your back isn’t tired.',
  body: 'Sit tall 🪑.\nThen twist.',
  slides: [{ heading: 'The chair twist', text: 'Hold the backrest.' }],
  script: [{ label: 'Open', text: 'Stay seated.', seconds: 2 }],
});
const improvement = { area: 'clarity', text: 'Be concrete', suggestedEdit: 'Turn left.' };

function resolveQuotation(originalText) {
  return resolvePassages([{ ...improvement, originalText }], draft);
}

test.each(['Then twist.', 'Hold the backrest.', 'Stay seated.'])(
  'the exact passage %j is kept',
  (originalText) => {
    expect(resolveQuotation(originalText)).toEqual([{ ...improvement, originalText }]);
  },
);

test.each([
  ["Your back isn't tired.", 'Your back isn’t tired.'],
  ['Sit tall 🪑. Then twist.', 'Sit tall 🪑.\nThen twist.'],
])('the quotation %j becomes the passage as typed', (quotation, expected) => {
  expect(resolveQuotation(quotation)[0].originalText).toBe(expected);
});

test.each(['Stand up often.', 'The chair twist\nHold the backrest.'])(
  'an improvement that cites %j, which is in no single field, is dropped',
  (quotation) => {
    expect(resolveQuotation(quotation)).toEqual([]);
  },
);

test.each([undefined, null, '', ' '])('an originalText of %j is omitted', (originalText) => {
  expect(resolveQuotation(originalText)).toStrictEqual([improvement]);
});

test('an improvement that changes nothing is dropped', () => {
  const unchanged = { ...improvement, originalText: 'Then twist.', suggestedEdit: 'Then twist.' };

  expect(resolvePassages([unchanged], draft)).toEqual([]);
});
