import type { ScriptSection } from '../records/draft.ts';

type TimedText = Pick<ScriptSection, 'text' | 'seconds'>;

const WORDS_PER_SECOND = 150 / 60;

/** Writing systems without spaces, and the characters that take as long to say as one word. */
const UNSPACED_WRITING_SYSTEMS = [
  // Chinese characters and kanji
  { pattern: /[\u3400-\u9FFF]+/g, charactersPerWord: 2 },
  // Hiragana and katakana
  { pattern: /[\u3041-\u30FF]+/g, charactersPerWord: 3 },
  // Thai, Lao, Myanmar and Khmer
  { pattern: /[\u0E01-\u0EFF\u1000-\u109F\u1780-\u17FF]+/g, charactersPerWord: 5 },
];

// A word runs from a letter or digit to the next whitespace, dash or ellipsis.
const WORD_PATTERN = /[\p{L}\p{N}][^\s—–…]*/gu;
export const STAGE_DIRECTION_PATTERN = /\[[^[\]]*\]|[(（][^()（）]*[)）]/g;

/** Counts the words of `text`. For a writing system without spaces, the count is an estimate. */
export function countWords(text: string): number {
  let unspacedWordCount = 0;
  let spacedText = text;
  for (const { pattern, charactersPerWord } of UNSPACED_WRITING_SYSTEMS) {
    const characterCount = text.match(pattern)?.join('').length ?? 0;
    unspacedWordCount += characterCount / charactersPerWord;
    spacedText = spacedText.replace(pattern, ' ');
  }

  const spacedWordCount = spacedText.match(WORD_PATTERN)?.length ?? 0;
  return spacedWordCount + Math.ceil(unspacedWordCount);
}

/**
 * The duration of `text` at 150 words a minute, rounded up to whole seconds. Stage directions, in
 * brackets or parentheses, are not spoken.
 */
export function getSpokenSeconds(text: string): number {
  const spokenText = text.replace(STAGE_DIRECTION_PATTERN, ' ');
  return Math.ceil(countWords(spokenText) / WORDS_PER_SECOND);
}

/** A section's `seconds`, or the spoken duration of its text if `seconds` is 0 (not set). */
export function getSectionSeconds({ text, seconds }: TimedText): number {
  return seconds > 0 ? seconds : getSpokenSeconds(text);
}

/** The start of each section, in seconds from the start of `script`. */
export function getSectionStartOffsets(script: readonly TimedText[]): number[] {
  const startOffsets: number[] = [];
  let elapsedSeconds = 0;
  for (const section of script) {
    startOffsets.push(elapsedSeconds);
    elapsedSeconds += getSectionSeconds(section);
  }
  return startOffsets;
}
