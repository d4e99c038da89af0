import type { DateTime } from 'luxon';

import type { Usage } from '../api/sync.ts';

export const DAILY_GENERATION_LIMIT = 50;

/** `usage` is the last value received from the server, or null before the first pull. */
export function getRemainingGenerationCount(usage: Usage | null, now: DateTime): number {
  if (usage === null || now.toMillis() >= Date.parse(usage.resetsAt)) return DAILY_GENERATION_LIMIT;
  return Math.max(0, DAILY_GENERATION_LIMIT - usage.count);
}
