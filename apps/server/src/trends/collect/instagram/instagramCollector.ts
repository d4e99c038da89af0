import type { CollectedBatch, Collector, CollectorContext, Niche } from '../collector.ts';

import { fetchTopPosts, type InstagramSettings } from './instagramApi.ts';
import { buildPostTrend } from './postTrend.ts';

const MAX_DISTINCT_HASHTAGS = 30;
const QUOTA_WINDOW = { days: 7 };
// A refusal does not say when the oldest hashtag leaves the window.
const RETRY_DELAY = { days: 1 };

export function createInstagramCollector(settings: InstagramSettings): Collector {
  async function collectNiche(
    niche: Niche,
    { quota, now }: CollectorContext,
  ): Promise<CollectedBatch> {
    const hashtag = niche.words.join('');
    const reservation = {
      key: hashtag,
      limit: MAX_DISTINCT_HASHTAGS,
      expiresAt: now.plus(QUOTA_WINDOW),
      retryAt: now.plus(RETRY_DELAY),
    };

    const { posts, receivedCount } = await quota.runRequest(reservation, () =>
      fetchTopPosts(settings, hashtag),
    );
    return {
      trends: posts.flatMap((post) => buildPostTrend(post, hashtag, now) ?? []),
      receivedCount,
    };
  }

  return { source: 'instagram', collectNiche };
}
