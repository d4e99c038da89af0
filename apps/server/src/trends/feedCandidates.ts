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

/** The number of top trends that are tested for a match before an inverted index is read. */
const SCAN_ROW_COUNT = 1_500;

/** The trigram index needs three adjacent characters that are alphanumeric in every locale. */
const TRIGRAM_PATTERN = /[a-z\d]{3}/;

type Fragment = RawBuilder<unknown>;

function buildLikePattern(keyword: string): string {
  return `%${keyword.replace(/[\\%_]/g, '\\$&')}%`;
}

/** The top trends by momentum among the unexpired ones that every niche receives. */
function buildTopSelect(condition: Fragment, limit: number, now: string): Fragment {
  return sql`(
    select id, momentum, tag_terms, keyword_text from trends
    where niche_key is null and expires_at > ${now} and ${condition}
    order by momentum desc, id limit ${limit}
  )`;
}

/**
 * An array of the top `limit` ids among matches. A common term fills it from `scannedMatches`,
 * which is sorted and bounded. `indexedMatches` reads every match, so it runs only for a rare term.
 * The planner cannot make this choice: it misjudges the frequency of prefixes and substrings.
 */
function buildTopIds(scannedMatches: Fragment, indexedMatches: Fragment, limit: number): Fragment {
  return sql`coalesce(
    (select array_agg(id) from (${scannedMatches} limit ${limit}) as scanned
      having count(*) = ${limit}),
    array(${indexedMatches} order by momentum desc, id limit ${limit})
  )`;
}

/** `offset 0` keeps outer conditions out of the subquery, so that it uses the inverted index. */
function buildIndexSelect(condition: Fragment): Fragment {
  return sql`(
    select id, platform, momentum, expires_at from trends
    where niche_key is null and ${condition} offset 0
  )`;
}

function buildNicheSelect({ platforms, nicheQuery }: FeedCriteria, now: string): Fragment {
  const isMatch = sql`tag_terms @@ (select ${nicheQuery}::tsquery)`;
  const topTrends = buildTopSelect(sql`platform = feed_platform`, SCAN_ROW_COUNT, now);
  const ids = buildTopIds(
    sql`select id from ${topTrends} as top_trends where ${isMatch}`,
    sql`select id from indexed where platform = feed_platform and expires_at > ${now}`,
    NICHE_MATCHES_PER_PLATFORM,
  );

  return sql`(
    with indexed as materialized ${buildIndexSelect(isMatch)}
    select unnest(${ids}) as id from unnest(${platforms}::text[]) as feed_platform
  )`;
}

function buildKeywordSelect({ platforms, keywords }: FeedCriteria, now: string): Fragment {
  const isOnPlatforms = sql`platform = any (${platforms})`;
  const trigramMatches = buildIndexSelect(sql`has_trigram and keyword_text like pattern`);
  const bigramMatches = buildIndexSelect(sql`
    not has_trigram and get_bigrams(keyword_text) @> get_bigrams(keyword)
      and strpos(keyword_text, keyword) > 0
  `);
  const ids = buildTopIds(
    sql`select id from top_trends where keyword_text like pattern`,
    sql`
      select id from (${trigramMatches} union all ${bigramMatches}) as indexed
      where ${isOnPlatforms} and expires_at > ${now}
    `,
    Math.min(MAX_MATCHES_PER_KEYWORD, Math.ceil(MAX_KEYWORD_MATCHES / keywords.length)),
  );

  return sql`(
    with top_trends as materialized ${buildTopSelect(isOnPlatforms, SCAN_ROW_COUNT, now)}
    select unnest(${ids}) as id
    from unnest(
      ${keywords}::text[],
      ${keywords.map(buildLikePattern)}::text[],
      ${keywords.map((keyword) => TRIGRAM_PATTERN.test(keyword))}::boolean[]
    ) as keywords (keyword, pattern, has_trigram)
  )`;
}

/** Selects the ids of niche matches, watched trends and keyword matches. Ids may repeat. */
export function buildMatchSelect(criteria: FeedCriteria, now: string): Fragment {
  const { platforms, nicheKey, watchedTrendIds, keywords } = criteria;
  const isVisible = sql`platform = any (${platforms}) and expires_at > ${now}`;

  return sql`
    ${buildNicheSelect(criteria, now)}
    union all ${buildKeywordSelect(criteria, now)}
    union all (
      select id from trends where niche_key = ${nicheKey} and ${isVisible}
      order by
        keyword_text like any (${keywords.map(buildLikePattern)}) desc,
        row_number() over (partition by platform order by observed_at desc, momentum desc, id),
        id
      limit ${MAX_COLLECTED_TRENDS}
    )
    union all (
      select id from trends
      where id = any (${watchedTrendIds}) and ${isVisible}
        and (niche_key is null or niche_key = ${nicheKey})
    )
  `;
}

/** Selects the ids of the top trends for each platform and format filter. Ids may repeat. */
export function buildPlatformSelect({ platforms }: FeedCriteria, now: string): Fragment {
  const hasPlatform = sql`platform = feed_platform`;
  const hasPlatformAndFormat = sql`${hasPlatform} and format = feed_format`;

  return sql`
    select id
    from unnest(${platforms}::text[]) as feed_platform,
      lateral ${buildTopSelect(hasPlatform, TOP_TRENDS_PER_PLATFORM, now)} as top_trends
    union all
    select id
    from unnest(${platforms}::text[]) as feed_platform,
      unnest(${TREND_FORMATS}::text[]) as feed_format,
      lateral ${buildTopSelect(hasPlatformAndFormat, TOP_TRENDS_PER_FORMAT, now)} as top_trends
  `;
}
