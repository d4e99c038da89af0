import type { Cursor } from '@creator-planner/core/api/cursor';
import { ApiError } from '@creator-planner/core/api/errors';
import { sql } from 'kysely';

import type { Database } from '../database/connection.ts';

/**
 * Identifies the current history of the database. A physical restore, failover or crash recovery
 * empties the unlogged table, and a restore from a dump recomputes the materialized view.
 */
export const EPOCH_EXPRESSION = `(
  select id || '-' || (select id from database_instance) from database_epoch
)`;
export const EPOCH_COLUMN = sql.raw<string | null>(EPOCH_EXPRESSION).as('epoch');

/** Creates the epoch if the database has none. */
export async function getEpoch(database: Database): Promise<string> {
  const { epoch } = await database.selectNoFrom(EPOCH_COLUMN).executeTakeFirstOrThrow();
  if (epoch !== null) return epoch;

  await sql`insert into database_epoch default values on conflict do nothing`.execute(database);
  return getEpoch(database);
}

/** Throws `epoch_mismatch` if `cursor` refers to changes that this database does not have. */
export function assertCursorIsValid(
  cursor: Cursor,
  epoch: string | null,
  userVersion: number,
): void {
  if (cursor.epoch === epoch && cursor.version <= userVersion) return;
  throw new ApiError({
    code: 'epoch_mismatch',
    message: 'cursor predates a database restore; push all records and pull without a cursor',
  });
}
