import type { ScriptSection } from '../records/draft.ts';

/** The section's label, or its number if the label is blank. */
export function getSectionLabel({ label }: ScriptSection, index: number): string {
  return label.trim() || `Section ${index + 1}`;
}
