import { CODE_LIFETIME_MINUTES } from '@creator-planner/core/api/auth';
import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../context.ts';

import { SESSION_IDLE_TIMEOUT_MS } from './sessions.ts';

const CLEANUP_INTERVAL_MS = 10 * 60_000;

async function deleteExpiredRows({ database, getNow }: ServerContext): Promise<void> {
  const now = getNow();
  await database
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', now.minus(SESSION_IDLE_TIMEOUT_MS).toISO())
    .execute();
  await database
    .deleteFrom('signInCodes')
    .where('createdAt', '<=', now.minus({ minutes: CODE_LIFETIME_MINUTES }).toISO())
    .execute();
  await database.deleteFrom('rateLimits').where('resetsAt', '<=', now.toISO()).execute();
}

/** Periodically deletes expired sessions, codes and rate-limit counters until `server` closes. */
export function scheduleExpiredRowDeletion(server: FastifyInstance, context: ServerContext): void {
  const timer = setInterval(() => {
    deleteExpiredRows(context).catch((error: unknown) =>
      server.log.error({ err: error }, 'deletion of expired rows failed'),
    );
  }, CLEANUP_INTERVAL_MS).unref();

  server.addHook('onClose', async () => clearInterval(timer));
}
