import type { Usage } from '@creator-planner/core/api/sync';
import { DAILY_GENERATION_LIMIT } from '@creator-planner/core/generation/quota';
import { sql } from 'kysely';

import type { ServerContext } from '../context.ts';
import type { Database } from '../database/connection.ts';

import { getQuotaDay } from './usage.ts';

const DAILY_REFUND_LIMIT = 20;

/** The outcome of counting one generation. */
export interface Charge {
  userId: string;
  /** The charged day. A refund after midnight still goes to this day. */
  day: string;
  usage: Usage;
  /** Set if a limit was reached. Nothing was counted then. */
  rejectionCode: 'limit_reached' | 'unavailable' | null;
}

/** Decrements the creator's count and adds `refundCount`, unless that exceeds the refund limit. */
async function decrementCount(
  database: Database,
  { userId, day, usage }: Charge,
  refundCount: 0 | 1,
): Promise<Usage> {
  const log = await database
    .updateTable('generationLogs')
    .set({ count: sql`count - 1`, refundCount: sql`refund_count + ${refundCount}` })
    .where('userId', '=', userId)
    .where('day', '=', day)
    .where('refundCount', '<=', DAILY_REFUND_LIMIT - refundCount)
    .returning('count')
    .executeTakeFirst();
  return { ...usage, ...log };
}

/**
 * Counts one generation for the creator and for the deployment, whose day is in UTC. Each upsert
 * checks its limit under the row lock, so concurrent requests in any process cannot exceed it.
 */
export async function chargeGeneration(
  { database, config, getNow }: ServerContext,
  userId: string,
  timezone: string | null,
): Promise<Charge> {
  const now = getNow();
  const { day, resetsAt } = getQuotaDay(timezone, now);
  const deploymentLimit = config.DEPLOYMENT_DAILY_GENERATION_LIMIT;

  const { rows } = await sql<{ count: number; isAdmitted: boolean }>`
    with creator_log as (
      insert into generation_logs as log (user_id, day, count) values (${userId}, ${day}, 1)
      on conflict (user_id, day) do update set count = log.count + 1
      where log.count < ${DAILY_GENERATION_LIMIT}
      returning count
    ), deployment_log as (
      insert into deployment_generation_logs as log (day, count)
      select ${now.toUTC().toISODate()}, 1 from creator_log where ${deploymentLimit > 0}
      on conflict (day) do update set count = log.count + 1
      where log.count < ${deploymentLimit}::bigint
      returning count
    )
    select count, exists (select from deployment_log) as is_admitted from creator_log
  `.execute(database);

  const [log] = rows;
  const usage = { count: log?.count ?? DAILY_GENERATION_LIMIT, resetsAt };
  const charge: Charge = { userId, day, usage, rejectionCode: null };
  if (!log) return { ...charge, rejectionCode: 'limit_reached' };
  if (log.isAdmitted) return charge;

  const restoredUsage = await decrementCount(database, charge, 0);
  return { ...charge, usage: restoredUsage, rejectionCode: 'unavailable' };
}

/** Returns the usage after the refund. It is unchanged once the day's refunds are used up. */
export function refundGeneration(database: Database, charge: Charge): Promise<Usage> {
  return decrementCount(database, charge, 1);
}
