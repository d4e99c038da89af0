import {
  getScoreBand,
  SCORE_BAND_NAMES,
  type ScoreBand,
} from '@creator-planner/core/audit/creatorScore';
import type { ReactNode } from 'react';

import { Badge } from '../../ui/Badge.tsx';
import type { Tint } from '../../ui/colors.ts';

const BAND_TINTS: Record<ScoreBand, Tint> = {
  needsWork: 'danger',
  solid: 'warning',
  ready: 'success',
};

export function ScoreBadge({ score }: { score: number | undefined }): ReactNode {
  if (score === undefined) return <Badge label="Not audited" />;

  const band = getScoreBand(score);
  return <Badge label={`${score} ${SCORE_BAND_NAMES[band]}`} tint={BAND_TINTS[band]} />;
}
