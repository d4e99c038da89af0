import type { Trend } from '../api/trends.ts';

/** Mirrors the SQL function `fold_keyword_text`, which selects the matches for the feed. */
function foldKeywordText(text: string): string {
  return text.toLowerCase().replace(/[‘’]/g, "'").replaceAll('-', ' ');
}

export function matchesKeyword({ title, tags, hookPattern }: Trend, keyword: string): boolean {
  // The line breaks keep a keyword from matching across two fields.
  const trendText = [title, hookPattern, ...tags].join('\n');
  return foldKeywordText(trendText).includes(foldKeywordText(keyword));
}
