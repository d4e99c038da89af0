import { expect, test } from 'vitest';

import { buildLibraryItem } from '../../../../test/support/builders.ts';

import { searchLibrary } from './searchLibrary.ts';

function findItems(items, filter) {
  return searchLibrary(items, filter).flatMap((group) => group.items);
}

test('items are grouped in the order of the kinds, without empty groups', () => {
  const title = buildLibraryItem({ kind: 'title' });
  const hook = buildLibraryItem({ kind: 'hook' });

  expect(searchLibrary([title, hook])).toEqual([
    { kind: 'hook', items: [hook] },
    { kind: 'title', items: [title] },
  ]);
});

test('a group lists its newest item first', () => {
  const older = buildLibraryItem({ createdAt: '2027-01-01T00:00:00.000Z' });
  const newer = buildLibraryItem({ createdAt: '2027-01-02T00:00:00.000Z' });

  expect(findItems([older, newer])).toEqual([newer, older]);
});

test.each(['CREME', 'ete', '#été', 'brulee ete'])(
  'the query "%s" matches text or tags',
  (query) => {
    const item = buildLibraryItem({ text: 'Crème brûlée', tags: ['Été'] });

    expect(findItems([item, buildLibraryItem()], { query })).toEqual([item]);
  },
);

test('the tag filter matches whole tags without case', () => {
  const item = buildLibraryItem({ tags: ['Story'] });
  const otherItem = buildLibraryItem({ text: 'story', tags: ['history'] });

  expect(findItems([item, otherItem], { tag: 'story' })).toEqual([item]);
});

test('an item must match the query, the kind and the tag', () => {
  const item = buildLibraryItem({ kind: 'hook', text: 'desk', tags: ['story'] });
  const items = [item, { ...item, kind: 'title' }, { ...item, text: 'mat' }, { ...item, tags: [] }];

  expect(findItems(items, { query: 'desk', kind: 'hook', tag: 'story' })).toEqual([item]);
});
