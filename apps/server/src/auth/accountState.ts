import { CompiledQuery } from 'kysely';

import type { Database } from '../database/connection.ts';
import { EPOCH_EXPRESSION } from '../sync/epoch.ts';

/** What a pull without changes needs. It is read with the session, so that pull is one query. */
export interface AccountState {
  userId: string;
  version: number;
  /** Null until `getEpoch` has created one. */
  epoch: string | null;
  /** Null before onboarding. */
  timezone: string | null;
  /** By day. Time zones span up to three dates at once, so the latest three days include today. */
  generationCounts: Record<string, number> | null;
}

interface SessionRow extends AccountState {
  lastUseTimeMs: number;
}

// Every request runs this query, so it bypasses the query compiler.
const SESSION_QUERY = `
  select user_id, version, ${EPOCH_EXPRESSION} as epoch,
    (date_part('epoch', last_used_at) * 1000)::bigint as last_use_time_ms,
    (select timezone from profiles where user_id = users.id) as timezone,
    (
      select json_object_agg(day, count) from (
        select day, count from generation_logs where user_id = users.id order by day desc limit 3
      ) as latest_logs
    ) as generation_counts
  from sessions join users on users.id = user_id
  where token_hash = $1
`;

export async function selectSession(
  database: Database,
  tokenHash: Buffer,
): Promise<SessionRow | undefined> {
  const query = CompiledQuery.raw(SESSION_QUERY, [tokenHash]);
  const { rows } = await database.executeQuery<SessionRow>(query);
  return rows[0];
}
