import type { ScriptSection } from '../records/draft.ts';

import { getSectionLabel } from './getSectionLabel.ts';
import { parseSectionText, type Sentence } from './parseSectionText.ts';
import { getSectionSeconds } from './scriptTiming.ts';

export interface SectionHeading {
  label: string;
  /** The stage directions before the section's first sentence. */
  stageDirections: string[];
}

/** A sentence or line of a script, and when the teleprompter reaches it. */
export interface Cue extends Sentence {
  /** The heading of the section that this cue starts, or null inside a section. */
  heading: SectionHeading | null;
  startSeconds: number;
}

export interface CueSheet {
  cues: Cue[];
  totalSeconds: number;
}

const MIN_SECTION_SECONDS = 1;

/**
 * Divides each section's seconds among its sentences by length. Stage directions take no time, and
 * blank sections are omitted.
 */
export function buildCueSheet(script: readonly ScriptSection[]): CueSheet {
  const cues: Cue[] = [];
  let totalSeconds = 0;

  for (const [sectionIndex, section] of script.entries()) {
    const { leadingDirections, sentences } = parseSectionText(section.text);
    if (sentences.length === 0) continue;

    const label = getSectionLabel(section, sectionIndex);
    const sectionSeconds = Math.max(getSectionSeconds(section), MIN_SECTION_SECONDS);
    const characterCount = sentences.reduce((count, { text }) => count + text.length, 0);

    let characterOffset = 0;
    for (const sentence of sentences) {
      const elapsedFraction = characterOffset / Math.max(characterCount, 1);
      cues.push({
        ...sentence,
        heading: characterOffset === 0 ? { label, stageDirections: leadingDirections } : null,
        startSeconds: totalSeconds + sectionSeconds * elapsedFraction,
      });
      characterOffset += sentence.text.length;
    }
    totalSeconds += sectionSeconds;
  }

  return { cues, totalSeconds };
}
