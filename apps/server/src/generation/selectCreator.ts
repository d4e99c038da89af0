import {
  MAX_VOICE_SAMPLE_COUNT,
  VOICE_SAMPLE_LENGTH,
} from '@creator-planner/core/records/voiceSample';
import { sql } from 'kysely';

import { createUnauthorizedError } from '../auth/requireSession.ts';
import type { Database } from '../database/connection.ts';

import type { Creator } from './generator.ts';

/** Reads the profile and the newest voice samples in one round trip. */
export async function selectCreator(database: Database, userId: string): Promise<Creator> {
  const { rows } = await sql<Creator>`
    select niche, coalesce(platforms, '{}') as platforms, array(
      select left(text, ${VOICE_SAMPLE_LENGTH.max}) from voice_samples
      where user_id = users.id
      order by created_at desc, id
      limit ${MAX_VOICE_SAMPLE_COUNT}
    ) as voice_samples
    from users left join profiles on profiles.user_id = users.id
    where users.id = ${userId}
  `.execute(database);

  const [creator] = rows;
  if (!creator) throw createUnauthorizedError();
  return creator;
}
