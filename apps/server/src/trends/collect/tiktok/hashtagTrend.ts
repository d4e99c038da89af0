import type { TrendObservation } from '@creator-planner/core/api/trends';
import { compareStrings } from '@creator-planner/core/records/recordFields';
import type { DateTime } from 'luxon';

import type { CollectedTrend } from '../collector.ts';
import { RETENTION_PERIOD } from '../retention.ts';
import { isNoiseTag } from '../text/tags.ts';

import type { Category } from './categories.ts';
import type { Hashtag } from './tiktokApi.ts';

const LIST_LENGTH = 200;

/** The square root spreads the top ranks: 1 gives 100, 10 gives 79, 50 gives 51 and 200 gives 0. */
function computeMomentum(rank: number): number {
  return Math.max(0, Math.round(100 * (1 - Math.sqrt((rank - 1) / LIST_LENGTH))));
}

/** One observation for each day with a rank, oldest first. */
function listObservations({ trending_history }: Hashtag, now: DateTime<true>): TrendObservation[] {
  const cutoffDate = now.minus(RETENTION_PERIOD).toISODate();
  const observationsByDate = new Map<string, TrendObservation>();

  for (const {
    date,
    rank_position_daily: rank,
    views_daily: viewCount = null,
  } of trending_history) {
    if (!rank || date <= cutoffDate || date > now.toISODate()) continue;
    observationsByDate.set(date, { date, momentum: computeMomentum(rank), viewCount });
  }
  return [...observationsByDate.values()].sort((left, right) =>
    compareStrings(left.date, right.date),
  );
}

function describeRankChange(rankChange: string): string {
  if (rankChange === 'NEW') return ', and new to the list';

  const change = Number(rankChange);
  if (!change) return '';
  const distance = Math.abs(change);
  return `, ${change > 0 ? 'up' : 'down'} ${distance} ${distance === 1 ? 'place' : 'places'}`;
}

function buildSummary(hashtag: Hashtag, category: Category | undefined): string {
  const scope = category ? ` for ${category.name.toLowerCase().replaceAll('_', ' ')}` : '';
  const change = describeRankChange(hashtag.rank_change);
  return `No. ${hashtag.rank_position} among TikTok’s trending hashtags${scope} this week${change}.`;
}

/** Returns null for a hashtag that names no topic. */
export function buildHashtagTrend(
  hashtag: Hashtag,
  category: Category | undefined,
  now: DateTime<true>,
): CollectedTrend | null {
  const name = hashtag.hashtag_name.replace(/^#/, '');
  if (isNoiseTag(name)) return null;

  // Weekly and daily ranks are different series. The trend takes the momentum and the date of the
  // latest daily rank, so that its chart shows no change that did not happen.
  const observations = listObservations(hashtag, now);
  const latest = observations.at(-1);
  const isFromEarlierDay = latest !== undefined && latest.date < now.toISODate();

  return {
    externalId: hashtag.hashtag_id,
    format: 'short',
    title: `#${name}`,
    summary: buildSummary(hashtag, category),
    hookPattern: '',
    tags: [...new Set([name, category?.keyword ?? name])],
    momentum: latest?.momentum ?? computeMomentum(hashtag.rank_position),
    observedAt: isFromEarlierDay ? `${latest.date}T23:59:59.000Z` : now.toISO(),
    exampleUrl: `https://www.tiktok.com/tag/${encodeURIComponent(name)}`,
    metrics: { viewCount: hashtag.views, postCount: hashtag.posts, rank: hashtag.rank_position },
    observations,
  };
}
