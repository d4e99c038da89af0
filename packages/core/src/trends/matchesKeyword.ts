import type { Trend } from '../api/trends.ts';

export function matchesKeyword({ title, tags, hookPattern }: Trend, keyword: string): boolean {
  const lowerCaseKeyword = keyword.toLowerCase();
  return [title, hookPattern, ...tags].some((text) =>
    text.toLowerCase().includes(lowerCaseKeyword),
  );
}
