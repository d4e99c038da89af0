import type { DateTime } from 'luxon';

import type { TrendInput } from '../storeTrends.ts';

import type { Quota } from './Quota.ts';

export type Source = 'youtube' | 'tiktok' | 'instagram';

/** Every field follows from `key`, so one niche's text cannot change another niche's results. */
export interface Niche {
  key: string;
  /** In lower case and without punctuation. */
  words: string[];
  unaccentedWords: string[];
}

type DerivedField = 'id' | 'platform' | 'source' | 'expiresAt' | 'nicheKey';

export interface CollectedTrend extends Omit<TrendInput, DerivedField> {
  /** The platform's id of the video, post or hashtag. */
  externalId: string;
}

export interface CollectedBatch {
  /** Best first. */
  trends: CollectedTrend[];
  /** The number of items that the platform returned, usable or not. */
  receivedCount: number;
}

export interface CollectorContext {
  quota: Quota;
  now: DateTime<true>;
}

export interface Collector {
  source: Source;
  collectNiche: (niche: Niche, context: CollectorContext) => Promise<CollectedBatch>;
  /** Collects the trends that every creator on the platform receives. */
  collectPlatform?: (context: CollectorContext) => Promise<CollectedBatch>;
}
