/** Folds case and accents, so that "Café" and "cafe" compare equal. */
export function normalizeSearchText(text: string): string {
  // Only the Combining Diacritical Marks block is removed: marks of other scripts change the word.
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/**
 * Creates a filter that keeps the items containing every word of a query. Items must be immutable,
 * because their normalized text is cached by identity.
 */
export function createSearchFilter<Item extends object>(
  getText: (item: Item) => string,
): (items: readonly Item[], query: string) => readonly Item[] {
  const textCache = new WeakMap<Item, string>();

  function getNormalizedText(item: Item): string {
    let text = textCache.get(item);
    if (text === undefined) {
      text = normalizeSearchText(getText(item));
      textCache.set(item, text);
    }
    return text;
  }

  return (items, query) => {
    const terms = normalizeSearchText(query).split(/\s+/).filter(Boolean);
    if (terms.length === 0) return items;

    return items.filter((item) => {
      const text = getNormalizedText(item);
      return terms.every((term) => text.includes(term));
    });
  };
}
