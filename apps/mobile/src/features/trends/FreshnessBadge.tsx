import { FRESHNESS_NAMES, getFreshness } from '@creator-planner/core/trends/freshness';
import type { ReactNode } from 'react';

import { useNow } from '../../data/useNow.ts';
import { Badge } from '../../ui/Badge.tsx';

export function FreshnessBadge({ observedAt }: { observedAt: string }): ReactNode {
  const freshness = getFreshness(observedAt, useNow());
  return (
    <Badge label={FRESHNESS_NAMES[freshness]} tint={freshness === 'new' ? 'accent' : 'neutral'} />
  );
}
