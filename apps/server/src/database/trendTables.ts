import type {
  TrendFormat,
  TrendMetrics,
  TrendObservation,
  TrendSource,
} from '@creator-planner/core/api/trends';
import type { Platform } from '@creator-planner/core/platforms';
import type { Generated } from 'kysely';

export interface TrendTables {
  trends: {
    id: Generated<string>;
    platform: Platform;
    format: TrendFormat;
    title: string;
    summary: Generated<string>;
    hookPattern: Generated<string>;
    tags: Generated<string[]>;
    momentum: number;
    observedAt: string;
    expiresAt: string;
    source: Generated<TrendSource>;
    exampleUrl: string | null;
    metrics: Generated<TrendMetrics>;
    /** The hash of the only niche that receives the trend, or null if every creator does. */
    nicheKey: string | null;
  };
  trendObservations: TrendObservation & { trendId: string };

  collectorRefreshes: {
    source: string;
    targetKey: string;
    attemptedAt: string;
    isSuccessful: boolean;
  };
  quotaReservations: { source: string; keyHash: string; expiresAt: string };
  /** Sources that reported an exhausted quota before the reservations reached the limit. */
  quotaExhaustions: { source: string; resetsAt: string };
}
