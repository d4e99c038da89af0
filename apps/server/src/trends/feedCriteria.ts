import type { Platform } from '@creator-planner/core/platforms';
import { sql } from 'kysely';

import type { Database } from '../database/connection.ts';

import { buildNicheQuery } from './nicheQuery.ts';

export interface FeedCriteria {
  platforms: Platform[];
  nicheKey: string;
  /** A `tsquery`, or null if the niche has no words. */
  nicheQuery: string | null;
  watchedTrendIds: string[];
  /** Case-folded. */
  keywords: string[];
}

/** Reads a creator's profile and watch items. Returns null if there is no profile. */
export async function selectFeedCriteria(
  database: Database,
  userId: string,
): Promise<FeedCriteria | null> {
  const row = await database
    .selectFrom('profiles')
    .select([
      'platforms',
      sql<string>`get_niche_key(niche)`.as('nicheKey'),
      sql<string[]>`split_words(remove_accents(niche))`.as('nicheWords'),
      sql<string[]>`array(
        select trend_id from watch_items where user_id = ${userId} and kind = 'trend'
      )`.as('watchedTrendIds'),
      sql<string[]>`array(
        select distinct fold_keyword_text(btrim(keyword))
        from watch_items where user_id = ${userId} and kind = 'keyword'
      )`.as('keywords'),
    ])
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!row) return null;

  const { nicheWords, ...criteria } = row;
  return { ...criteria, nicheQuery: buildNicheQuery(nicheWords) };
}
