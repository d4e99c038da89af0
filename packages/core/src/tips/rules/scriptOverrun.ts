import { MAX_SECTION_SECONDS, type DraftContent, type ScriptSection } from '../../records/draft.ts';
import { getSpokenSeconds } from '../../script/scriptTiming.ts';
import { formatList, quoteText } from '../messageText.ts';
import type { Tip } from '../tip.ts';

/** The spoken duration is an average, and a fast speaker exceeds its rate by this factor. */
const SPEECH_RATE_TOLERANCE = 1.2;

interface MeasuredSection {
  section: ScriptSection;
  index: number;
  spokenSeconds: number;
}

function isOverrun({ section, spokenSeconds }: MeasuredSection): boolean {
  // `seconds` is 0 until the creator sets a duration.
  return section.seconds > 0 && spokenSeconds > Math.ceil(section.seconds * SPEECH_RATE_TOLERANCE);
}

function describeOverrun({ section, index, spokenSeconds }: MeasuredSection): string {
  const name = section.label.trim() === '' ? `section ${index + 1}` : quoteText(section.label);
  return `${name} (about ${spokenSeconds} seconds, not ${section.seconds})`;
}

export function findScriptOverrun(content: DraftContent): Tip | null {
  const measuredSections = content.script.map((section, index) => ({
    section,
    index,
    spokenSeconds: getSpokenSeconds(section.text),
  }));
  const overruns = measuredSections.filter(isOverrun);
  if (overruns.length === 0) return null;

  const script = measuredSections.map((measured) =>
    isOverrun(measured)
      ? { ...measured.section, seconds: measured.spokenSeconds }
      : measured.section,
  );
  const isFixValid = script.every(({ seconds }) => seconds <= MAX_SECTION_SECONDS);
  return {
    kind: 'scriptOverrun',
    summary: 'your script runs long',
    message: `At a natural pace, you need more time to say ${formatList(overruns, describeOverrun)}.`,
    ...(isFixValid && { fix: { label: 'Allow more time', changes: { script } } }),
  };
}
