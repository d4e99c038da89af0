import type { Trend } from '@creator-planner/core/api/trends';
import { compareStrings } from '@creator-planner/core/records/recordFields';
import { sql } from 'kysely';

import type { Database } from '../database/connection.ts';

const BATCH_SIZE = 2_000;

/** Maximum lengths, and the maximum tag count. */
export const TREND_LIMITS = {
  id: 100,
  title: 200,
  summary: 1_000,
  hookPattern: 300,
  exampleUrl: 2_000,
  tag: 60,
  tagCount: 30,
};

export interface TrendInput extends Omit<Trend, 'matchedTags'> {
  /** Restricts the trend to the creators of one niche. */
  nicheKey?: string;
}

export interface StoreCounts {
  addedCount: number;
  updatedCount: number;
}

/** Counts the trends that `storeTrends` would add and update. */
export async function countChanges(database: Database, trends: TrendInput[]): Promise<StoreCounts> {
  const { updatedCount } = await database
    .selectFrom('trends')
    .select(({ fn }) => fn.countAll<number>().as('updatedCount'))
    .where(sql<boolean>`id = any (${trends.map(({ id }) => id)})`)
    .executeTakeFirstOrThrow();
  return { addedCount: trends.length - updatedCount, updatedCount };
}

async function upsertTrends(transaction: Database, trends: TrendInput[]): Promise<void> {
  await sql`
    insert into trends (
      id, platform, format, title, summary, hook_pattern, tags, momentum,
      observed_at, expires_at, source, example_url, metrics, niche_key
    )
    select * from json_to_recordset(${JSON.stringify(trends)}) as trend (
      id text, platform text, format text, title text, summary text, "hookPattern" text,
      tags text[], momentum integer, "observedAt" timestamptz, "expiresAt" timestamptz,
      source text, "exampleUrl" text, metrics jsonb, "nicheKey" text
    )
    on conflict (id) do update set
      platform = excluded.platform, format = excluded.format, title = excluded.title,
      summary = excluded.summary, hook_pattern = excluded.hook_pattern, tags = excluded.tags,
      momentum = excluded.momentum, observed_at = excluded.observed_at,
      expires_at = excluded.expires_at, source = excluded.source,
      example_url = excluded.example_url, metrics = excluded.metrics, niche_key = excluded.niche_key
  `.execute(transaction);
}

async function upsertObservations(transaction: Database, trends: TrendInput[]): Promise<void> {
  const rows = trends.flatMap(({ id, observations }) =>
    observations.map((observation) => ({ id, ...observation })),
  );
  await sql`
    insert into trend_observations (trend_id, date, momentum, view_count)
    select * from json_to_recordset(${JSON.stringify(rows)})
      as observation (id text, date date, momentum integer, "viewCount" bigint)
    on conflict (trend_id, date)
    do update set momentum = excluded.momentum, view_count = excluded.view_count
  `.execute(transaction);
}

/**
 * Adds or updates trends, whose ids must be distinct. A trigger records the observation for the
 * day of `observedAt`, so `observations` needs to hold only other days.
 */
export async function storeTrends(
  transaction: Database,
  trends: TrendInput[],
): Promise<StoreCounts> {
  const counts = await countChanges(transaction, trends);

  // Concurrent writers lock rows in the same order, so they cannot deadlock.
  const sortedTrends = trends.toSorted((left, right) => compareStrings(left.id, right.id));
  for (let index = 0; index < trends.length; index += BATCH_SIZE) {
    const batch = sortedTrends.slice(index, index + BATCH_SIZE);
    await upsertTrends(transaction, batch);
    await upsertObservations(transaction, batch);
  }
  return counts;
}
