import type { ScriptSection } from '../records/draft.ts';

import { getSectionSeconds } from './scriptTiming.ts';

export function getScriptSeconds(
  script: readonly Pick<ScriptSection, 'text' | 'seconds'>[],
): number {
  return script.reduce((total, section) => total + getSectionSeconds(section), 0);
}

/** Formats whole seconds as "0:04" or "12:30". */
export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
