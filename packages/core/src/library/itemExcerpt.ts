import type { LibraryItem, LibraryKind } from '../records/libraryItem.ts';
import { truncateText } from '../text/storableText.ts';

/** More than a card displays. It bounds the cost of laying out a 50,000-character item. */
const MAX_EXCERPT_LENGTH = 600;

interface ItemExcerpt {
  title: string | null;
  text: string;
}

/** Whether an item of this kind is the opening line of a post. */
export function isHeadlineKind(kind: LibraryKind): boolean {
  return kind === 'hook' || kind === 'title';
}

/** The start of an item. Except in a hook or title, the first of several lines is its title. */
export function getItemExcerpt({ kind, text }: LibraryItem): ItemExcerpt {
  const excerpt = truncateText(text.trim(), MAX_EXCERPT_LENGTH);
  const lineEndIndex = excerpt.indexOf('\n');
  if (isHeadlineKind(kind) || lineEndIndex === -1) return { title: null, text: excerpt };

  return { title: excerpt.slice(0, lineEndIndex).trim(), text: excerpt.slice(lineEndIndex).trim() };
}

/** Names an item in a menu or a row. */
export function getItemTitle(item: LibraryItem): string {
  const { title, text } = getItemExcerpt(item);
  return title ?? text;
}
