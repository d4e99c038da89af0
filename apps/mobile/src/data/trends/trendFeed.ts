import type { Trend } from '@creator-planner/core/api/trends';
import { PROFILE_ID } from '@creator-planner/core/records/profile';
import type { RecordStore } from '@creator-planner/sync/RecordStore';

import type { LocalValue } from '../account/LocalStore.ts';
import type { Account } from '../account/openAccount.ts';

const MAX_FEED_AGE_MS = 15 * 60_000;

export const CACHED_FEED: LocalValue<{ trends: Trend[]; etag: string | null }> = {
  key: 'trendFeed',
  defaultValue: { trends: [], etag: null },
};

/** Stored apart from the feed, so that a 304 response does not rewrite it. */
export const LAST_FEED_REQUEST: LocalValue<{ fetchedAt: string; criteria: string } | null> = {
  key: 'lastFeedRequest',
  defaultValue: null,
};

/** Serializes the records from which the server selects the feed. */
export function getFeedCriteria(store: RecordStore): string {
  const profile = store.getRecord('profile', PROFILE_ID);
  const watchIds = store.listRecords('watch').map((item) => item.id);
  return JSON.stringify([profile?.niche, profile?.platforms, watchIds.sort()]);
}

export function isTrendFeedStale({ store, localStore, getTimestamp }: Account): boolean {
  const lastRequest = localStore.getValue(LAST_FEED_REQUEST);
  if (lastRequest?.criteria !== getFeedCriteria(store)) return true;
  return Date.parse(getTimestamp()) - Date.parse(lastRequest.fetchedAt) > MAX_FEED_AGE_MS;
}

export async function refreshTrendFeed(account: Account): Promise<void> {
  const { store, table, localStore, api, getTimestamp } = account;

  // The response would not reflect the criteria yet. The sync that pushes them refreshes again.
  const hasPendingCriteria = table
    .listUnsyncedEntries()
    .some(
      ({ collection, status }) => status === 'pending' && ['profile', 'watch'].includes(collection),
    );
  if (hasPendingCriteria || !store.getRecord('profile', PROFILE_ID)) return;

  const criteria = getFeedCriteria(store);
  const feed = await api.fetchTrends(localStore.getValue(CACHED_FEED).etag);
  if (feed) localStore.setValue(CACHED_FEED, feed);
  localStore.setValue(LAST_FEED_REQUEST, { fetchedAt: getTimestamp(), criteria });
}
