import type { AuditArea } from '../records/audit.ts';

import { getScoreBand, MIN_BAND_SCORES, SCORE_BAND_NAMES } from './creatorScore.ts';

export const AUDIT_AREA_NAMES: Record<AuditArea, string> = {
  hook: 'Hook',
  clarity: 'Clarity',
  retention: 'Retention',
  cta: 'Call to action',
  platformFit: 'Platform fit',
};

export function describeScoreChange(score: number, previousScore: number): string {
  if (score === previousScore) return 'Same as your last audit.';

  const direction = score > previousScore ? 'Up' : 'Down';
  return `${direction} ${Math.abs(score - previousScore)} since your last audit.`;
}

export function describeNextBand(score: number): string {
  const band = getScoreBand(score);
  if (band === 'ready') return 'This one is good to go.';

  const nextBand = band === 'solid' ? 'ready' : 'solid';
  return `${MIN_BAND_SCORES[nextBand] - score} more to reach ${SCORE_BAND_NAMES[nextBand]}.`;
}
