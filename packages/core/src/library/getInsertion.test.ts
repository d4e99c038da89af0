import { expect, test } from 'vitest';

import { buildDraft, buildLibraryItem } from '../../../../test/support/builders.ts';

import { getInsertion } from './getInsertion.ts';

test.each(['hook', 'title'])('a %s replaces the hook', (kind) => {
  const item = buildLibraryItem({ kind, text: 'New' });

  expect(getInsertion(buildDraft(), item)).toEqual({ field: 'hook', text: 'New' });
});

test('a framework is appended to the body before its hashtags', () => {
  const item = buildLibraryItem({ kind: 'framework', text: 'New' });

  expect(getInsertion(buildDraft({ body: 'Old\n\n#tag' }), item).text).toBe('Old\n\nNew\n\n#tag');
});
