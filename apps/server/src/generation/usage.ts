import type { Usage } from '@creator-planner/core/api/sync';
import type { DateTime } from 'luxon';

import type { AccountState } from '../auth/accountState.ts';

interface QuotaDay {
  day: string;
  resetsAt: string;
  startTimeMs: number;
  endTimeMs: number;
}

// Luxon's zone conversions call `Intl`, and would take more CPU time than the rest of a pull.
const quotaDaysByTimezone = new Map<string, QuotaDay>();

function computeQuotaDay(timezone: string, now: DateTime): QuotaDay {
  const localNow = now.setZone(timezone);
  const endTime = localNow.plus({ days: 1 }).startOf('day');
  return {
    day: localNow.toFormat('yyyy-MM-dd'),
    resetsAt: endTime.toJSDate().toISOString(),
    startTimeMs: localNow.startOf('day').toMillis(),
    endTimeMs: endTime.toMillis(),
  };
}

/** The current day in the profile's `timezone`, which is null before onboarding and then UTC. */
export function getQuotaDay(timezone: string | null, now: DateTime): QuotaDay {
  // Zone names ignore case. Each spelling would otherwise stay in this cache and in Luxon's.
  const zoneName = timezone?.toLowerCase() ?? 'utc';
  const timeMs = now.toMillis();
  const cachedDay = quotaDaysByTimezone.get(zoneName);
  if (cachedDay && timeMs >= cachedDay.startTimeMs && timeMs < cachedDay.endTimeMs) {
    return cachedDay;
  }

  const quotaDay = computeQuotaDay(zoneName, now);
  quotaDaysByTimezone.set(zoneName, quotaDay);
  return quotaDay;
}

export function getUsage({ timezone, generationCounts }: AccountState, now: DateTime): Usage {
  const { day, resetsAt } = getQuotaDay(timezone, now);
  return { count: generationCounts?.[day] ?? 0, resetsAt };
}
