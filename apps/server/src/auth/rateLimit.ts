import { ApiError } from '@creator-planner/core/api/errors';
import { sql } from 'kysely';
import type { DurationLike } from 'luxon';

import type { ServerContext } from '../context.ts';

import { computeHmac } from './hashes.ts';

export interface RateLimit {
  /** Completes "Limit of 5 … reached", and separates the counters of different limits. */
  name: string;
  maxCount: number;
  window: DurationLike;
}

function hashKey({ config }: ServerContext, { name }: RateLimit, subject: string): Buffer {
  return computeHmac(config.AUTH_SECRET, `${name}:${subject}`);
}

/** Counts one request by `subject` in a fixed window, and throws if that exceeds the limit. */
export async function consumeRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const { name, maxCount, window } = limit;
  const now = context.getNow();
  const isExpired = sql`rate_limits.resets_at <= ${now.toISO()}`;

  const { count, resetsAt } = await context.database
    .insertInto('rateLimits')
    .values({
      keyHash: hashKey(context, limit, subject),
      count: 1,
      resetsAt: now.plus(window).toISO(),
    })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        count: sql`case when ${isExpired} then 1 else rate_limits.count + 1 end`,
        resetsAt: sql`case when ${isExpired} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();

  if (count > maxCount) {
    throw new ApiError({
      code: 'rate_limited',
      message: `Limit of ${maxCount} ${name} reached`,
      retryAfterSeconds: Math.ceil((Date.parse(resetsAt) - now.toMillis()) / 1000),
    });
  }
}

/** Decrements the count of `subject`, which reverts one call of `consumeRateLimit`. */
export async function refundRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await context.database
    .updateTable('rateLimits')
    .set({ count: sql`count - 1` })
    .where('keyHash', '=', hashKey(context, limit, subject))
    .execute();
}
