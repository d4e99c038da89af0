import type { ScriptSection } from '../records/draft.ts';

import { getSectionSeconds } from './scriptTiming.ts';

/** A sentence or line of a script, and when the teleprompter reaches it. */
export interface Cue {
  text: string;
  /** The label of the section that this cue starts, or null inside a section. */
  sectionLabel: string | null;
  startSeconds: number;
}

export interface CueSheet {
  cues: Cue[];
  totalSeconds: number;
}

const MIN_SECTION_SECONDS = 1;

// A sentence of a few characters, such as "1." or "Dr.", stays with the one that follows it.
const SENTENCE = /\S.{3,200}?(?:[.!?؟।]["”’)\]]*(?=\s)|[。！？]+[」』）]*)/u;
const UNPUNCTUATED_WORDS = /\S.{0,200}(?=\s|$)/u;
const UNSPACED_CHARACTERS = /\S{1,200}\p{M}*/u;
const CUE_PATTERN = new RegExp(
  [SENTENCE, UNPUNCTUATED_WORDS, UNSPACED_CHARACTERS].map(({ source }) => source).join('|'),
  'gu',
);

/** Divides each section's seconds among its sentences by length. Blank sections are omitted. */
export function buildCueSheet(script: readonly ScriptSection[]): CueSheet {
  const cues: Cue[] = [];
  let totalSeconds = 0;

  for (const [sectionIndex, section] of script.entries()) {
    const texts = section.text.match(CUE_PATTERN);
    if (!texts) continue;

    const label = section.label.trim() || `Section ${sectionIndex + 1}`;
    const sectionSeconds = Math.max(getSectionSeconds(section), MIN_SECTION_SECONDS);
    const characterCount = texts.join('').length;

    let characterOffset = 0;
    for (const text of texts) {
      cues.push({
        text: text.trimEnd(),
        sectionLabel: characterOffset === 0 ? label : null,
        startSeconds: totalSeconds + (sectionSeconds * characterOffset) / characterCount,
      });
      characterOffset += text.length;
    }
    totalSeconds += sectionSeconds;
  }

  return { cues, totalSeconds };
}
