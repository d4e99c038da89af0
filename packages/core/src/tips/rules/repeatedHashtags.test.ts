import { expect, test } from 'vitest';

import { createBlankContent } from '../../drafts/draftContent.ts';

import { findRepeatedHashtags } from './repeatedHashtags.ts';

function findTip(fields) {
  return findRepeatedHashtags({ ...createBlankContent('instagram'), ...fields });
}

test('hashtags are compared without case', () => {
  expect(findTip({ body: '#DeskYoga #deskyoga #DESKYOGA' }).message).toBe(
    'You use “#DeskYoga” more than once.',
  );
});

test.each(['#ano #año', '#yoga #yogalife', '#कम #काम', 'Rule #1 is #1'])(
  '%j has no repeat',
  (body) => {
    expect(findTip({ body })).toBeNull();
  },
);

test('the fix removes repeats from the trailing block', () => {
  expect(findTip({ body: 'I love #yoga\n\n#desk #Yoga #back #desk' }).fix.changes).toEqual({
    body: 'I love #yoga\n\n#desk #back',
  });
});

test('the fix removes a block that holds only repeats', () => {
  expect(findTip({ body: 'Stretch.\n\n#yoga', cta: 'Tag #yoga' }).fix.changes).toEqual({
    body: 'Stretch.',
  });
});

test('a repeat inside a sentence has no fix', () => {
  expect(findTip({ body: 'Do #yoga because #yoga helps' })).not.toHaveProperty('fix');
});
