export interface PlaceholderSegment {
  /** For a placeholder, the text between its brackets. */
  text: string;
  isPlaceholder: boolean;
}

// The lookahead excludes the label of a Markdown link.
const BRACKETED_TEXT_PATTERN = /\[[^[\]\n]+\](?!\(http)/g;
const LETTER_PATTERN = /\p{L}/u;

/** Splits `text` at each `[placeholder]`. A placeholder needs a letter, so "[1]" is plain text. */
export function splitPlaceholders(text: string): PlaceholderSegment[] {
  const segments: PlaceholderSegment[] = [];
  let offset = 0;

  for (const match of text.matchAll(BRACKETED_TEXT_PATTERN)) {
    if (!LETTER_PATTERN.test(match[0])) continue;

    segments.push(
      { text: text.slice(offset, match.index), isPlaceholder: false },
      { text: match[0].slice(1, -1), isPlaceholder: true },
    );
    offset = match.index + match[0].length;
  }
  segments.push({ text: text.slice(offset), isPlaceholder: false });

  return segments.filter((segment) => segment.text !== '');
}
