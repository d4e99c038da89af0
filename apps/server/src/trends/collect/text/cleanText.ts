import { HASHTAG_PATTERN } from '@creator-planner/core/text/hashtagPattern';
import { sanitizeText, truncateText } from '@creator-planner/core/text/storableText';

import { HASHTAGS_PATTERN, isNoiseTag } from './tags.ts';

export const MAX_TITLE_LENGTH = 90;

export const EMOJI_PATTERN =
  /(?:[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]\ufe0f?\u200d?|\ufe0f?\u20e3)+/gu;

/** Mathematical letters, which captions use as bold and italic type. */
const STYLED_LETTERS_PATTERN = /[\u{1d400}-\u{1d7ff}]+/gu;

const HASHTAG = HASHTAG_PATTERN.source;
/** Hashtags that are not words of a sentence: several in a row, or one at the end. */
const HASHTAG_BLOCK_PATTERN = new RegExp(`(?:${HASHTAG}\\s*){2,}|${HASHTAG}\\s*$`, 'gu');

const MINOR_WORDS = new Set('a an and at for in of on or the to vs with'.split(' '));
const ABBREVIATION_PATTERN =
  /^(?:AI|ASMR|DIY|GRWM|HIIT|OOTD|POV|UK|USA|[IVX]+|[B-DF-HJ-NP-TV-XZ]+)$/;

/** Converts text that is entirely in capitals to title case, which keeps names capitalized. */
export function convertCapitals(text: string): string {
  if (/[\p{Ll}\p{Lo}]/u.test(text)) return text;

  return text.replace(/\p{L}[\p{L}'’]*/gu, (word, offset: number) => {
    const lowerCaseWord = word.toLowerCase();
    if (ABBREVIATION_PATTERN.test(word)) return word;
    if (offset > 0 && MINOR_WORDS.has(lowerCaseWord)) return lowerCaseWord;
    return lowerCaseWord.replace(/^./u, (letter) => letter.toUpperCase());
  });
}

/** Removes emoji, hashtags and emphasis from one line. It never adds a word. */
export function cleanText(text: string): string {
  return sanitizeText(text)
    .replace(EMOJI_PATTERN, ' ')
    .replace(STYLED_LETTERS_PATTERN, (letters) => letters.normalize('NFKC'))
    .replace(HASHTAG_BLOCK_PATTERN, ' ')
    .replace(HASHTAGS_PATTERN, (hashtag) => (isNoiseTag(hashtag.slice(1)) ? '' : hashtag.slice(1)))
    .replace(/\s+/g, ' ')
    .replace(/([!?])[!?]+/g, '$1')
    .replace(/(?<=\() | (?=[!?,.)](?: |$))/g, '')
    .replace(/^[\s.,:|*–—-]+|[\s,:|*–—-]+$/g, '');
}

/** Cuts text above `maxLength` after a whole word, and appends an ellipsis. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${truncateText(text, maxLength - 1).replace(/[\s,;:–—-]+\S{0,20}$/, '')}…`;
}
