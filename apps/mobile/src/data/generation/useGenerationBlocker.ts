import { getRemainingGenerationCount } from '@creator-planner/core/generation/quota';

import { USAGE } from '../account/localValues.ts';
import { useIsOnline } from '../useIsOnline.ts';
import { useLocalSelector } from '../useLocalValue.ts';
import { useNow } from '../useNow.ts';

export type GenerationBlocker = 'offline' | 'limit_reached';

export function useRemainingGenerationCount(): number {
  const now = useNow();
  return useLocalSelector(USAGE, (usage) => getRemainingGenerationCount(usage, now));
}

export function useGenerationBlocker(): GenerationBlocker | null {
  const isOnline = useIsOnline();
  const remainingCount = useRemainingGenerationCount();

  if (!isOnline) return 'offline';
  return remainingCount === 0 ? 'limit_reached' : null;
}
