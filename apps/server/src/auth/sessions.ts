import { randomBytes } from 'node:crypto';

import type { SessionResponse } from '@creator-planner/core/api/auth';

import type { ServerContext } from '../context.ts';

import { hashToken } from './hashes.ts';

const HOUR_MS = 3_600_000;
const SESSION_IDLE_TIMEOUT_MS = 30 * 24 * HOUR_MS;
// `lastUsedAt` is written at most this often, so that most requests only read.
const LAST_USE_RESOLUTION_MS = HOUR_MS;

/** Creates a session, and the account if the address has none. */
export async function createSession(
  { database, getNow }: ServerContext,
  email: string,
): Promise<SessionResponse> {
  const now = getNow().toISO();

  const user = await database
    .insertInto('users')
    .values({ email, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();

  const token = randomBytes(32).toString('base64url');
  await database
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId: user.id, lastUsedAt: now })
    .execute();

  return { token, uid: user.id };
}

/** Returns the user id of a live session and records the use, or returns null. */
export async function authenticateToken(
  { database, getNow }: ServerContext,
  token: string,
): Promise<string | null> {
  const tokenHash = hashToken(token);
  const session = await database
    .selectFrom('sessions')
    .select(['userId', 'lastUsedAt'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (!session) return null;

  const now = getNow();
  const idleTimeMs = now.toMillis() - Date.parse(session.lastUsedAt);
  if (idleTimeMs >= SESSION_IDLE_TIMEOUT_MS) return null;

  if (idleTimeMs >= LAST_USE_RESOLUTION_MS) {
    await database
      .updateTable('sessions')
      .set({ lastUsedAt: now.toISO() })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return session.userId;
}

export async function revokeSession({ database }: ServerContext, token: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();
}
