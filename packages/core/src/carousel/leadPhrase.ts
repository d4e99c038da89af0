const FIRST_CLAUSE_PATTERN = /^.{4,}?(?:[.,:?!،؟](?=\s)|[、。，：？！](?=.))/u;
const LEAD_WORD_RATIO = 1 / 3;

/** The prefix of a cover's heading that is emphasized: its first clause, or a third of its words. */
export function getLeadPhrase(heading: string): string {
  const firstClause = FIRST_CLAUSE_PATTERN.exec(heading)?.[0];
  if (firstClause) return firstClause;

  const words = heading.match(/\s*\S+/g) ?? [];
  return words.slice(0, Math.ceil(words.length * LEAD_WORD_RATIO)).join('');
}
