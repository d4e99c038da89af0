import { truncateGraphemes } from '../text/graphemes.ts';

const MAX_QUOTE_LENGTH = 40;
const MAX_LISTED_ITEM_COUNT = 3;

/** Quotes the start of `text` on one line. */
export function quoteText(text: string): string {
  const line = text.trim().replace(/\s+/g, ' ');
  const excerpt = truncateGraphemes(line, MAX_QUOTE_LENGTH);
  return excerpt === line ? `“${line}”` : `“${excerpt.trimEnd()}…”`;
}

/** Formats `items` as "a", "a and b", "a, b and c" or "a, b, c and 2 more". */
export function formatList<Item>(
  items: readonly Item[],
  formatItem: (item: Item) => string,
): string {
  const parts = items.slice(0, MAX_LISTED_ITEM_COUNT).map(formatItem);
  if (items.length > parts.length) parts.push(`${items.length - parts.length} more`);

  if (parts.length <= 1) return parts.join('');
  return `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}
