import type { Usage } from '@creator-planner/core/api/sync';
import type { DateTime } from 'luxon';

import type { Database } from '../database/connection.ts';

export interface QuotaDay {
  day: string;
  resetsAt: string;
}

/** The current day in the profile's `timezone`, which is null before onboarding and then UTC. */
export function getQuotaDay(timezone: string | null, now: DateTime): QuotaDay {
  const localNow = now.setZone(timezone ?? 'utc');
  return {
    day: localNow.toFormat('yyyy-MM-dd'),
    resetsAt: localNow.plus({ days: 1 }).startOf('day').toJSDate().toISOString(),
  };
}

export async function getUsage(database: Database, userId: string, now: DateTime): Promise<Usage> {
  const profile = await database
    .selectFrom('profiles')
    .select('timezone')
    .where('userId', '=', userId)
    .executeTakeFirst();

  const { day, resetsAt } = getQuotaDay(profile?.timezone ?? null, now);
  const log = await database
    .selectFrom('generationLogs')
    .select('count')
    .where('userId', '=', userId)
    .where('day', '=', day)
    .executeTakeFirst();
  return { count: log?.count ?? 0, resetsAt };
}
