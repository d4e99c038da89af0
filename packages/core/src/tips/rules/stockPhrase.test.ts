import { expect, test } from 'vitest';

import { createBlankContent } from '../../drafts/draftContent.ts';

import { findStockPhrase } from './stockPhrase.ts';

function findTip(fields) {
  return findStockPhrase({ ...createBlankContent('linkedin'), ...fields });
}

test('the message quotes each phrase as typed', () => {
  expect(findTip({ body: 'In today’s fast-paced world, we delve into sleep.' }).message).toBe(
    '“In today’s fast-paced world” and “delve into” can read as stock AI writing, so say it your own way.',
  );
});

test('a phrase on a slide is reported', () => {
  expect(findTip({ slides: [{ heading: 'Unlock your full potential', text: '' }] }).kind).toBe(
    'stockPhrase',
  );
});

test.each(['Unlock your phone', 'Elevate your feet', 'I wove a tapestry', 'In today’s video'])(
  '%j is not a stock phrase',
  (body) => {
    expect(findTip({ body })).toBeNull();
  },
);
