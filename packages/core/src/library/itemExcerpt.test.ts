import { expect, test } from 'vitest';

import { buildLibraryItem } from '../../../../test/support/builders.ts';

import { getItemExcerpt } from './itemExcerpt.ts';

test('the first line of a multi-line framework is its title', () => {
  const item = buildLibraryItem({ kind: 'framework', text: '\nName\r\n\r\nStep 1\nStep 2' });

  expect(getItemExcerpt(item)).toEqual({ title: 'Name', text: 'Step 1\nStep 2' });
});

test('a single-line framework has no title', () => {
  const item = buildLibraryItem({ kind: 'framework', text: 'One line\n' });

  expect(getItemExcerpt(item)).toEqual({ title: null, text: 'One line' });
});

test('a multi-line hook has no title', () => {
  const item = buildLibraryItem({ kind: 'hook', text: 'Wait.\nWatch this.' });

  expect(getItemExcerpt(item)).toEqual({ title: null, text: 'Wait.\nWatch this.' });
});

test('the excerpt of a long item is bounded', () => {
  expect(getItemExcerpt(buildLibraryItem({ text: 'a'.repeat(50_000) })).text).toHaveLength(600);
});
