import { hashDraftContent } from '../drafts/draftContent.ts';
import { type Audit, AUDIT_AREAS, type SubScores } from '../records/audit.ts';
import type { DraftContent } from '../records/draft.ts';

export type ScoreBand = 'needsWork' | 'solid' | 'ready';

export const MIN_BAND_SCORES: Record<ScoreBand, number> = { needsWork: 0, solid: 50, ready: 75 };

export const SCORE_BAND_NAMES: Record<ScoreBand, string> = {
  needsWork: 'Needs work',
  solid: 'Solid',
  ready: 'Ready',
};

export function getCreatorScore(subScores: SubScores): number {
  return AUDIT_AREAS.reduce((sum, area) => sum + subScores[area], 0);
}

export function getScoreBand(creatorScore: number): ScoreBand {
  if (creatorScore >= MIN_BAND_SCORES.ready) return 'ready';
  if (creatorScore >= MIN_BAND_SCORES.solid) return 'solid';
  return 'needsWork';
}

export function isEditedSinceAudit(content: DraftContent, audit: Audit): boolean {
  return hashDraftContent(content) !== audit.contentHash;
}
