import {
  LIBRARY_TAG_LENGTH,
  type LibraryItem,
  MAX_LIBRARY_TAG_COUNT,
} from '../records/libraryItem.ts';
import { compareStrings } from '../records/recordFields.ts';
import { normalizeSearchText } from '../text/searchText.ts';

export interface TagCount {
  tag: string;
  itemCount: number;
}

export interface RejectedTag {
  tag: string;
  reason: 'tooLong' | 'tooMany';
}

/** A Latin, CJK or Arabic comma, a line break, or the "#" that starts a hashtag. */
const TAG_SEPARATOR_PATTERN = /[,，、،\n]#?|(?:^|\s)#/;

/** Appends the tags in `text`. A duplicate is skipped, and a tag past a limit is rejected. */
export function addTags(
  currentTags: readonly string[],
  text: string,
): { tags: string[]; rejectedTags: RejectedTag[] } {
  const tagsByKey = new Map(currentTags.map((tag) => [normalizeSearchText(tag), tag]));
  const rejectedTags: RejectedTag[] = [];

  for (const part of text.split(TAG_SEPARATOR_PATTERN)) {
    const tag = part.trim();
    const key = normalizeSearchText(tag);
    if (tag === '' || tagsByKey.has(key)) continue;

    if (tag.length > LIBRARY_TAG_LENGTH.max) rejectedTags.push({ tag, reason: 'tooLong' });
    else if (tagsByKey.size >= MAX_LIBRARY_TAG_COUNT) rejectedTags.push({ tag, reason: 'tooMany' });
    else tagsByKey.set(key, tag);
  }
  return { tags: [...tagsByKey.values()], rejectedTags };
}

/** Tags that differ only in case or accents are one tag. Each spelling is normalized once. */
function createTagNormalizer(): (tag: string) => string {
  const keysByTag = new Map<string, string>();

  return (tag) => {
    const key = keysByTag.get(tag) ?? normalizeSearchText(tag);
    keysByTag.set(tag, key);
    return key;
  };
}

export function filterByTag(items: readonly LibraryItem[], selectedTag: string): LibraryItem[] {
  const normalizeTag = createTagNormalizer();
  const selectedKey = normalizeTag(selectedTag);
  return items.filter((item) => item.tags.some((tag) => normalizeTag(tag) === selectedKey));
}

/** The tags in use, most frequent first. */
export function countTags(items: readonly LibraryItem[]): TagCount[] {
  const normalizeTag = createTagNormalizer();
  const countsByKey = new Map<string, TagCount>();

  for (const tag of items.flatMap((item) => item.tags)) {
    const key = normalizeTag(tag);
    const tagCount = countsByKey.get(key) ?? { tag, itemCount: 0 };
    tagCount.itemCount += 1;
    countsByKey.set(key, tagCount);
  }

  return [...countsByKey.values()].sort(
    (left, right) => right.itemCount - left.itemCount || compareStrings(left.tag, right.tag),
  );
}
