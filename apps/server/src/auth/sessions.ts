import { randomBytes } from 'node:crypto';

import type { SessionResponse } from '@creator-planner/core/api/auth';

import type { ServerContext } from '../context.ts';
import type { Database } from '../database/connection.ts';

import { type AccountState, selectSession } from './accountState.ts';
import { hashToken } from './hashes.ts';

const HOUR_MS = 3_600_000;
export const SESSION_IDLE_TIMEOUT_MS = 30 * 24 * HOUR_MS;
// `lastUsedAt` is written at most this often, so that most requests only read.
const LAST_USE_RESOLUTION_MS = HOUR_MS;
const MAX_SESSION_COUNT = 50;

/** Deletes the least recently used sessions, so that the account has capacity for one more. */
async function evictSessions(transaction: Database, userId: string): Promise<void> {
  const excessSessions = transaction
    .selectFrom('sessions')
    .select('tokenHash')
    .where('userId', '=', userId)
    .orderBy('lastUsedAt', 'desc')
    .offset(MAX_SESSION_COUNT - 1);
  await transaction.deleteFrom('sessions').where('tokenHash', 'in', excessSessions).execute();
}

/** Creates a session, and the account if the address has none. */
export function createSession(
  { database, getNow }: ServerContext,
  email: string,
): Promise<SessionResponse> {
  const now = getNow().toISO();
  const token = randomBytes(32).toString('base64url');

  return database.transaction().execute(async (transaction) => {
    const user = await transaction
      .insertInto('users')
      .values({ email, createdAt: now })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning('id')
      .executeTakeFirstOrThrow();

    await evictSessions(transaction, user.id);
    await transaction
      .insertInto('sessions')
      .values({ tokenHash: hashToken(token), userId: user.id, lastUsedAt: now })
      .execute();
    return { token, uid: user.id };
  });
}

/** Returns the account of a live session and records the use, or returns null. */
export async function authenticateToken(
  { database, getNow }: ServerContext,
  token: string,
): Promise<AccountState | null> {
  const tokenHash = hashToken(token);
  const session = await selectSession(database, tokenHash);
  if (!session) return null;

  const now = getNow();
  const idleTimeMs = now.toMillis() - session.lastUseTimeMs;
  if (idleTimeMs >= SESSION_IDLE_TIMEOUT_MS) return null;

  if (idleTimeMs >= LAST_USE_RESOLUTION_MS) {
    await database
      .updateTable('sessions')
      .set({ lastUsedAt: now.toISO() })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return session;
}

export async function revokeSession({ database }: ServerContext, token: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();
}
