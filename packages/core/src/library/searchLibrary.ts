import { LIBRARY_KINDS, type LibraryItem, type LibraryKind } from '../records/libraryItem.ts';
import { compareStrings } from '../records/recordFields.ts';
import { createSearchFilter } from '../text/searchText.ts';

import { filterByTag } from './tags.ts';

export interface LibraryFilter {
  query?: string;
  kind?: LibraryKind;
  tag?: string;
}

export interface LibraryGroup {
  kind: LibraryKind;
  items: readonly LibraryItem[];
}

const groupCache = new WeakMap<readonly LibraryItem[], LibraryGroup[]>();

// The "#" lets a query such as "#story" match a tag.
const filterByQuery = createSearchFilter<LibraryItem>(({ text, tags }) =>
  tags.length === 0 ? text : `${text} #${tags.join(' #')}`,
);

function compareNewestFirst(left: LibraryItem, right: LibraryItem): number {
  return compareStrings(right.createdAt, left.createdAt) || compareStrings(left.text, right.text);
}

/** Sorts once per version of the Library, so that a keystroke only filters. */
function groupItems(items: readonly LibraryItem[]): LibraryGroup[] {
  const groups =
    groupCache.get(items) ??
    LIBRARY_KINDS.map((kind) => ({
      kind,
      items: items.filter((item) => item.kind === kind).sort(compareNewestFirst),
    }));
  groupCache.set(items, groups);
  return groups;
}

/**
 * The items that match every part of the filter, in one group per kind, newest first. `items` must
 * be immutable, because its order is cached by identity.
 */
export function searchLibrary(
  items: readonly LibraryItem[],
  { query = '', kind, tag }: LibraryFilter = {},
): LibraryGroup[] {
  return groupItems(items)
    .filter((group) => kind === undefined || group.kind === kind)
    .map((group) => ({
      kind: group.kind,
      items: filterByQuery(tag === undefined ? group.items : filterByTag(group.items, tag), query),
    }))
    .filter((group) => group.items.length > 0);
}
