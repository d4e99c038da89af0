import type { Account } from '../account/openAccount.ts';
import { deleteWithUndo } from '../deleteWithUndo.ts';

// Ids derive from what is watched, so two devices cannot create two items for it.

function getTrendWatchId(trendId: string): string {
  return `trend:${trendId}`;
}

export function getKeywordWatchId(keyword: string): string {
  return `keyword:${keyword.toLowerCase()}`;
}

export function watchTrend({ store, getTimestamp }: Account, trendId: string): void {
  const id = getTrendWatchId(trendId);
  store.saveRecord('watch', {
    id,
    kind: 'trend',
    trendId,
    keyword: null,
    createdAt: getTimestamp(),
  });
}

export function watchKeyword({ store, getTimestamp }: Account, keyword: string): void {
  const id = getKeywordWatchId(keyword);
  store.saveRecord('watch', {
    id,
    kind: 'keyword',
    trendId: null,
    keyword,
    createdAt: getTimestamp(),
  });
}

export function removeWatchItems({ store }: Account, ids: string[]): void {
  deleteWithUndo(store, { collection: 'watch', ids, message: 'Removed from your Watchlist' });
}
