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
  items: LibraryItem[];
}

// The "#" lets a query such as "#story" match a tag.
const filterByQuery = createSearchFilter<LibraryItem>(({ text, tags }) =>
  tags.length === 0 ? text : `${text} #${tags.join(' #')}`,
);

function compareNewestFirst(left: LibraryItem, right: LibraryItem): number {
  return compareStrings(right.createdAt, left.createdAt) || compareStrings(left.text, right.text);
}

/** The items that match every part of the filter, in one group per kind, newest first. */
export function searchLibrary(
  items: readonly LibraryItem[],
  { query = '', kind, tag }: LibraryFilter = {},
): LibraryGroup[] {
  const matches = filterByQuery(tag === undefined ? items : filterByTag(items, tag), query);

  return (kind ? [kind] : LIBRARY_KINDS)
    .map((groupKind) => ({
      kind: groupKind,
      items: matches.filter((item) => item.kind === groupKind).sort(compareNewestFirst),
    }))
    .filter((group) => group.items.length > 0);
}
