// Shorter words occur in unrelated ones: "art" in "article", "sport" in "transport".
const MIN_PREFIX_LENGTH = 5;
const MIN_INFIX_LENGTH = 6;

const STOP_WORDS = new Set(
  [
    'a about after all an and are as at be by for from how i in into is it me my no not of on or',
    'our over that the their this to under up vs we what who with without you your',
    'content idea ideas tip tips videos',
    'con da das de del der des di du e el em en et fur il la las le les los mit o para per por',
    'pour un una und une y',
    'в для и на с और का की के في من و の と や を 的 和 与',
  ].flatMap((line) => line.split(' ')),
);

/** Endings that make a hashtag of a short word, as in "booktok" and "catsofinstagram". */
const HASHTAG_SUFFIXES = [
  ...['tok', 'gram', 'stagram', 'tube', 'oftiktok', 'ofinstagram'],
  ...['care', 'challenge', 'community', 'hack', 'idea', 'inspo', 'life', 'lover', 'tips'],
];

const UNSPACED_SCRIPT_PATTERN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;

/** Each rule that applies to a word gives a candidate for its singular or its plural. */
const INFLECTION_RULES: [pattern: RegExp, replacement: string][] = [
  [/(?<=.[^s])(?<!^new)s$/, ''],
  [/(?<=..(?:[sxzo]|ch|sh))es$/, ''],
  [/(?<=..)ies$/, 'y'],
  [/(?<=l|ea|oa|ar)ves$/, 'f'],
  [/(?<=kni|wi|^li)ves$/, 'fe'],
  [/(?<=[a-rt-z])$/, 's'],
  [/(?<=..(?:ss|us|[xzo]|ch|sh))$/, 'es'],
  [/(?<=[^aeiou])y$/, 'ies'],
  [/(?<=l|ea|oa|ar|i)fe?$/, 'ves'],
  [/(?<=^|wo)man$/, 'men'],
  [/(?<=^|wo)mens?$/, 'man'],
  [/^childrens?$/, 'child'],
];

const wordSegmenter = new Intl.Segmenter('und', { granularity: 'word' });

function segmentWord(word: string): string[] {
  return Array.from(wordSegmenter.segment(word), ({ segment }) => segment);
}

function listInflections(word: string): string[] {
  return [word, ...INFLECTION_RULES.map(([pattern, ending]) => word.replace(pattern, ending))];
}

/** `:*` matches a prefix, and `-` marks the terms that start inside a tag. */
function listQueryTerms(word: string): string[] {
  if (word.length >= MIN_INFIX_LENGTH || UNSPACED_SCRIPT_PATTERN.test(word)) {
    return [`'${word}':*`, `'-${word}':*`];
  }
  if (word.length >= MIN_PREFIX_LENGTH) return [`'${word}':*`];
  return [`'${word}'`, ...HASHTAG_SUFFIXES.map((suffix) => `'${word}${suffix}':*`)];
}

/** A niche's words without stop words, and their compounds, each in singular and plural. */
export function listNicheKeywords(nicheWords: string[]): string[] {
  const words = nicheWords.flatMap(segmentWord).filter((word) => !STOP_WORDS.has(word));
  const adjacentPairs = words.slice(1).map((word, index) => `${words[index]}${word}`);
  return [...new Set([...words, ...adjacentPairs, nicheWords.join('')].flatMap(listInflections))];
}

/**
 * Builds the `tsquery` that matches the `list_tag_terms` of a niche's tags. `nicheWords` comes from
 * the SQL function `split_words`, so it holds no quote or backslash.
 */
export function buildNicheQuery(nicheWords: string[]): string | null {
  if (nicheWords.length === 0) return null;
  return listNicheKeywords(nicheWords).flatMap(listQueryTerms).join(' | ');
}
