import type { Trend, TrendFeed } from '@creator-planner/core/api/trends';
import { sql } from 'kysely';
import type { DateTime } from 'luxon';

import type { Database } from '../database/connection.ts';

import { buildMatchSelect, buildPlatformSelect } from './feedCandidates.ts';
import { selectFeedCriteria } from './feedCriteria.ts';

const HISTORY_DAY_COUNT = 30;

/** A creator's feed: niche and watchlist matches, then other trends, each by momentum. */
export async function selectFeed(
  database: Database,
  userId: string,
  now: DateTime<true>,
): Promise<TrendFeed> {
  const criteria = await selectFeedCriteria(database, userId);
  if (!criteria) return { trends: [] };

  const nicheQuery = sql`${criteria.nicheQuery}::tsquery`;
  const { rows } = await sql<Trend>`
    with candidates as (
      select id, true as is_match from (${buildMatchSelect(criteria, now.toISO())}) as matches
      union all
      select id, false from (${buildPlatformSelect(criteria, now.toISO())}) as others
    )
    select id, platform, format, title, summary, hook_pattern, tags, momentum,
      observed_at, expires_at, source, example_url, metrics,
      (
        select coalesce(json_agg(observation order by date), '[]')
        from (
          select date, momentum, view_count as "viewCount" from trend_observations
          where trend_id = trends.id order by date desc limit ${HISTORY_DAY_COUNT}
        ) as observation
      ) as observations,
      array(
        select tag from unnest(tags) as tag
        where tag_terms @@ ${nicheQuery} and get_tag_terms(array[tag]) @@ ${nicheQuery}
      ) as matched_tags
    from (select id, bool_or(is_match) as is_match from candidates group by id) as feed
    join trends using (id)
    order by is_match desc, momentum desc, id
  `.execute(database);

  return { trends: rows };
}
