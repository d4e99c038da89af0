import { TREND_FORMATS } from '@creator-planner/core/api/trends';
import { type RawBuilder, sql } from 'kysely';

import type { FeedCriteria } from './feedCriteria.ts';

// Each reason to be in the feed has its own limit, so that a common one cannot displace a rare one.
const NICHE_MATCHES_PER_PLATFORM = 40;
const TOP_TRENDS_PER_PLATFORM = 30;
const TOP_TRENDS_PER_FORMAT = 5;
const MAX_COLLECTED_TRENDS = 60;
const MAX_MATCHES_PER_KEYWORD = 20;
const MAX_KEYWORD_MATCHES = 120;

type Fragment = RawBuilder<unknown>;

function buildLikePattern(keyword: string): string {
  return `%${keyword.replace(/[\\%_]/g, '\\$&')}%`;
}

function buildKeywordCondition(keyword: string): Fragment {
  const containsKeyword = sql`keyword_text like ${buildLikePattern(keyword)}`;
  // The trigram index needs three adjacent characters that every database locale calls letters.
  if (/[a-z\d]{3}/.test(keyword)) return containsKeyword;
  return sql`${containsKeyword} and get_bigrams(keyword_text) @> get_bigrams(${keyword})`;
}

/** The top trends by momentum among the unexpired ones that every niche receives. */
function buildTopSelect(condition: Fragment, limit: number, now: string): Fragment {
  return sql`(
    select id from trends
    where niche_key is null and expires_at > ${now} and ${condition}
    order by momentum desc, id limit ${limit}
  )`;
}

function buildUnion(selects: Fragment[]): Fragment {
  return sql.join(selects, sql` union all `);
}

/** Selects the ids of niche matches, watched trends and keyword matches. Ids may repeat. */
export function buildMatchSelect(criteria: FeedCriteria, now: string): Fragment {
  const { platforms, nicheKey, nicheQuery, watchedTrendIds, keywords } = criteria;
  const isOnPlatforms = sql`platform = any (${platforms})`;
  const isVisible = sql`${isOnPlatforms} and expires_at > ${now}`;
  const matchesPerKeyword = Math.min(
    MAX_MATCHES_PER_KEYWORD,
    Math.ceil(MAX_KEYWORD_MATCHES / keywords.length),
  );

  // One select per value lets the planner scan by momentum for a common term, and use the
  // inverted index for a rare one.
  const nicheSelects = platforms.map((platform) =>
    buildTopSelect(
      sql`platform = ${platform} and tag_terms @@ ${nicheQuery}::tsquery`,
      NICHE_MATCHES_PER_PLATFORM,
      now,
    ),
  );
  const keywordSelects = keywords.map((keyword) =>
    buildTopSelect(
      sql`${isOnPlatforms} and ${buildKeywordCondition(keyword)}`,
      matchesPerKeyword,
      now,
    ),
  );
  const collectedSelect = sql`(
    select id from trends where niche_key = ${nicheKey} and ${isVisible}
    order by
      keyword_text like any (${keywords.map(buildLikePattern)}) desc,
      row_number() over (partition by platform order by observed_at desc, momentum desc, id),
      id
    limit ${MAX_COLLECTED_TRENDS}
  )`;
  const watchedSelect = sql`(
    select id from trends
    where id = any (${watchedTrendIds}) and ${isVisible}
      and (niche_key is null or niche_key = ${nicheKey})
  )`;

  return buildUnion([...nicheSelects, ...keywordSelects, collectedSelect, watchedSelect]);
}

/** Selects the ids of the top trends for each platform and format filter. Ids may repeat. */
export function buildPlatformSelect({ platforms }: FeedCriteria, now: string): Fragment {
  const platformSelects = platforms.map((platform) =>
    buildTopSelect(sql`platform = ${platform}`, TOP_TRENDS_PER_PLATFORM, now),
  );
  const isInGroup = sql`platform = group_platform and format = group_format`;
  const formatSelect = sql`(
    select id
    from unnest(${platforms}::text[]) as group_platform,
      unnest(${TREND_FORMATS}::text[]) as group_format,
      lateral ${buildTopSelect(isInGroup, TOP_TRENDS_PER_FORMAT, now)} as top_trends
  )`;

  return buildUnion([...platformSelects, formatSelect]);
}
