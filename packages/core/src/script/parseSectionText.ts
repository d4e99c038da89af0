import { STAGE_DIRECTION_PATTERN } from './scriptTiming.ts';

export interface Sentence {
  /** Empty if the section has only stage directions. */
  text: string;
  /** The stage directions that follow `text`. */
  stageDirections: string[];
}

interface ParsedSection {
  /** The stage directions before the first sentence. */
  leadingDirections: string[];
  sentences: Sentence[];
}

// A sentence of a few characters, such as "1." or "Dr.", stays with the one that follows it.
const PUNCTUATED_WORDS = /\S.{3,200}?(?:[.!?؟।]["”’)\]]*(?=\s)|[。！？]+[」』）]*)/u;
const UNPUNCTUATED_WORDS = /\S.{0,200}(?=\s|$)/u;
const UNSPACED_CHARACTERS = /\S{1,200}\p{M}*/u;
const SENTENCE_PATTERN = new RegExp(
  [PUNCTUATED_WORDS, UNPUNCTUATED_WORDS, UNSPACED_CHARACTERS].map(({ source }) => source).join('|'),
  'gu',
);

// A stage direction keeps the punctuation after it, which would otherwise start a sentence.
const SEPARATOR_PATTERN = new RegExp(`((?:${STAGE_DIRECTION_PATTERN.source})[.,:;!?。、]*)`);

/** Separates the spoken sentences of `text` from its stage directions. */
export function parseSectionText(text: string): ParsedSection {
  const leadingDirections: string[] = [];
  const sentences: Sentence[] = [];

  // `split` returns the captured separators at the odd indexes.
  for (const [index, part] of text.split(SEPARATOR_PATTERN).entries()) {
    if (index % 2 === 1) {
      const stageDirections = sentences.at(-1)?.stageDirections ?? leadingDirections;
      stageDirections.push(part);
      continue;
    }
    for (const [sentence] of part.matchAll(SENTENCE_PATTERN)) {
      sentences.push({ text: sentence.trimEnd(), stageDirections: [] });
    }
  }

  if (sentences.length === 0 && leadingDirections.length > 0) {
    return { leadingDirections: [], sentences: [{ text: '', stageDirections: leadingDirections }] };
  }
  return { leadingDirections, sentences };
}
