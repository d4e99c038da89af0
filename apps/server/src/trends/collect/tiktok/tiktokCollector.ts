import type { DateTime } from 'luxon';

import type { CollectedBatch, Collector } from '../collector.ts';

import { type Category, findCategory } from './categories.ts';
import { buildHashtagTrend } from './hashtagTrend.ts';
import { fetchTrendingHashtags, type HashtagList, type TiktokSettings } from './tiktokApi.ts';

/** The collector serves one run: it requests each category once, for all of its niches. */
export function createTiktokCollector(settings: TiktokSettings): Collector {
  const listsByCategory = new Map<string, HashtagList>();

  async function collectCategory(
    category: Category | undefined,
    now: DateTime<true>,
  ): Promise<CollectedBatch> {
    const name = category?.name ?? 'ALL';
    const list = listsByCategory.get(name) ?? (await fetchTrendingHashtags(settings, name));
    listsByCategory.set(name, list);

    return {
      trends: list.hashtags.flatMap((hashtag) => buildHashtagTrend(hashtag, category, now) ?? []),
      receivedCount: list.receivedCount,
    };
  }

  return {
    source: 'tiktok',
    collectPlatform: ({ now }) => collectCategory(undefined, now),
    collectNiche: async (niche, { now }) => {
      const category = findCategory(niche.unaccentedWords);
      return category ? collectCategory(category, now) : { trends: [], receivedCount: 0 };
    },
  };
}
