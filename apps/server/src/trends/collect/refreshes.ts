import { sql } from 'kysely';
import type { DateTime } from 'luxon';

import type { Database } from '../../database/connection.ts';

import type { CollectedBatch, Collector, CollectorContext, Niche, Source } from './collector.ts';

const ACTIVITY_WINDOW = { days: 14 };
const REFRESH_INTERVAL = { hours: 12 };
const PLATFORM_TARGET_KEY = 'platform';

/** One unit of collection: a niche, or the whole platform if `nicheKey` is absent. */
export interface Target {
  nicheKey?: string;
  collectTrends: (context: CollectorContext) => Promise<CollectedBatch>;
}

function getTargetKey({ nicheKey }: Target): string {
  return nicheKey ?? PLATFORM_TARGET_KEY;
}

/** Least recently attempted first. Among equals, the niche with more creators is first. */
async function selectActiveNiches(
  database: Database,
  source: Source,
  now: DateTime<true>,
): Promise<Niche[]> {
  const { rows } = await sql<Niche>`
    with spellings as (
      select niche, count(*) as creator_count from profiles
      where ${source} = any (platforms) and user_id in (
        select user_id from sessions where last_used_at > ${now.minus(ACTIVITY_WINDOW).toISO()}
      )
      group by niche
    ), niches as (
      select get_niche_key(niche) as key, split_words(niche) as words,
        sum(creator_count) as creator_count
      from spellings group by key, words
    )
    select key, words, split_words(remove_accents(array_to_string(words, ' '))) as unaccented_words
    from niches
    left join collector_refreshes on source = ${source} and target_key = key
    where words <> '{}'
    order by attempted_at nulls first, creator_count desc, key
  `.execute(database);

  // Case folding replaces the Greek final sigma, which a search or a hashtag needs.
  return rows.map((niche) => ({
    ...niche,
    words: niche.words.map((word) => word.replace(/σ$/, 'ς')),
  }));
}

/** The targets without a recent successful refresh, in the order to collect them. */
export async function selectDueTargets(
  database: Database,
  { source, collectNiche, collectPlatform }: Collector,
  now: DateTime<true>,
): Promise<Target[]> {
  const niches = await selectActiveNiches(database, source, now);
  const targets: Target[] = niches.map((niche) => ({
    nicheKey: niche.key,
    collectTrends: (context) => collectNiche(niche, context),
  }));
  if (collectPlatform) targets.unshift({ collectTrends: collectPlatform });

  const recentRefreshes = await database
    .selectFrom('collectorRefreshes')
    .select('targetKey')
    .where('source', '=', source)
    .where('isSuccessful', '=', true)
    .where('attemptedAt', '>', now.minus(REFRESH_INTERVAL).toISO())
    .execute();
  const recentKeys = new Set(recentRefreshes.map(({ targetKey }) => targetKey));
  return targets.filter((target) => !recentKeys.has(getTargetKey(target)));
}

export async function recordAttempt(
  database: Database,
  source: Source,
  target: Target,
  attempt: { attemptedAt: string; isSuccessful: boolean },
): Promise<void> {
  await database
    .insertInto('collectorRefreshes')
    .values({ source, targetKey: getTargetKey(target), ...attempt })
    .onConflict((conflict) => conflict.columns(['source', 'targetKey']).doUpdateSet(attempt))
    .execute();
}
