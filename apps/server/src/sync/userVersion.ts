import { createUnauthorizedError } from '../auth/requireSession.ts';
import type { Database } from '../database/connection.ts';

import { EPOCH_COLUMN } from './epoch.ts';

/**
 * Call this first in every transaction that changes a synced record. The row lock serializes the
 * user's writers, so versions commit in ascending order and a pull misses none.
 */
export async function incrementUserVersion(
  transaction: Database,
  userId: string,
): Promise<{ version: number; epoch: string | null }> {
  const user = await transaction
    .updateTable('users')
    .set((builder) => ({ version: builder('version', '+', 1) }))
    .where('id', '=', userId)
    .returning(['version', EPOCH_COLUMN])
    .executeTakeFirst();

  // The account was deleted after the request was authenticated.
  if (!user) throw createUnauthorizedError();
  return user;
}
