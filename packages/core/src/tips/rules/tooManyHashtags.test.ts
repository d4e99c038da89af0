import { expect, test } from 'vitest';

import { createBlankContent } from '../../drafts/draftContent.ts';

import { findTooManyHashtags } from './tooManyHashtags.ts';

function findTip(fields) {
  return findTooManyHashtags({ ...createBlankContent('instagram'), ...fields });
}

test('five hashtags and a rank are within the Instagram limit', () => {
  expect(findTip({ body: 'My #1 rule\n#a #b #c #d #e' })).toBeNull();
});

test('hashtags in every field count', () => {
  expect(findTip({ hook: 'My #a', body: '#b #c #d #e', cta: 'Use #f' }).message).toBe(
    'You have 6 hashtags, and Instagram allows 5.',
  );
});

test('the fix removes the last hashtags of the trailing block', () => {
  expect(findTip({ body: 'I  love #yoga\n\n#a #b\n#c #d #e\n#f\n' }).fix).toEqual({
    label: 'Keep the first 5',
    changes: { body: 'I  love #yoga\n\n#a #b\n#c #d' },
  });
});

test('there is no fix if sentences hold too many hashtags', () => {
  expect(findTip({ body: 'Try #a, #b, #c, #d, #e or #f today\n#g' })).not.toHaveProperty('fix');
});

test('there is no fix that would leave punctuation behind', () => {
  expect(findTip({ body: '#a, #b, #c, #d, #e, #f, #g' })).not.toHaveProperty('fix');
});

test('the limit depends on the platform', () => {
  expect(findTip({ platform: 'youtube', body: '#a #b #c #d #e #f' })).toBeNull();
});
