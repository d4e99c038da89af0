import { HASHTAG_PATTERN } from '../text/hashtagPattern.ts';

export interface TextSegment {
  kind: 'text' | 'hashtag' | 'mention' | 'link';
  text: string;
}

// Latin only, so that a link or mention ends where Japanese or Thai continues without a space.
const WORD_CHARACTERS = '\\w\\u00C0-\\u024F';

// Top-level domains are listed, because "notes.pdf" and "Node.js" have the syntax of a host name.
// Those that are also words or file extensions ("hola.me gusta", "logo.ai") need a path.
const UNAMBIGUOUS_DOMAINS = 'com|COM|org|net|edu|gov|io|(?:com?|org)\\.[a-z]{2}';
const AMBIGUOUS_DOMAINS =
  'ai|app|at|be|bio|blog|ca|ch|co|de|dev|ee|es|eu|fm|fr|gg|gl|in|info|it|jp|link|ly|me|nl|pt|' +
  'shop|site|so|store|to|tv|us|xyz';

const URL_TAIL = `[${WORD_CHARACTERS}.~:/?#@!$&+,;=%-]*[${WORD_CHARACTERS}/=]`;
const PREFIXED_LINK = `\\b(?:[Hh]ttps?://|[Ww]ww\\.(?=\\w))${URL_TAIL}`;
// The lookbehind allows one match attempt per word, which keeps the scan linear.
const BARE_LINK =
  `(?<![${WORD_CHARACTERS}.@-])(?:[${WORD_CHARACTERS}-]{1,63}\\.){1,4}` +
  `(?:(?:${UNAMBIGUOUS_DOMAINS})(?![${WORD_CHARACTERS}@-]|\\.\\w)|(?:${AMBIGUOUS_DOMAINS})(?=/))` +
  `(?:(?=[/?])${URL_TAIL})?`;
const MENTION = `@[${WORD_CHARACTERS}.]*[${WORD_CHARACTERS}]`;

const TOKEN_PATTERN = new RegExp(
  [HASHTAG_PATTERN.source, MENTION, PREFIXED_LINK, BARE_LINK].join('|'),
  'gu',
);

function getTokenKind(token: string): TextSegment['kind'] {
  if (token.startsWith('#')) return 'hashtag';
  return token.startsWith('@') ? 'mention' : 'link';
}

/** Splits `text` into the parts that a feed tints. The segments concatenate to `text`. */
export function splitTextSegments(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;

  for (const match of text.matchAll(TOKEN_PATTERN)) {
    if (match.index > offset) {
      // A match inside a word, such as an e-mail address or the chord "F#m", is plain text.
      if (/\w/.test(text.charAt(match.index - 1))) continue;
      segments.push({ kind: 'text', text: text.slice(offset, match.index) });
    }
    segments.push({ kind: getTokenKind(match[0]), text: match[0] });
    offset = match.index + match[0].length;
  }
  if (offset < text.length) segments.push({ kind: 'text', text: text.slice(offset) });

  return segments;
}

/** The text of each segment of `kind`, in order. */
export function listSegmentTexts(text: string, kind: TextSegment['kind']): string[] {
  return splitTextSegments(text)
    .filter((segment) => segment.kind === kind)
    .map((segment) => segment.text);
}
