import { type Trend, TREND_FORMAT_NAMES, type TrendSource } from '@creator-planner/core/api/trends';
import { PLATFORM_NAMES } from '@creator-planner/core/platforms';
import {
  formatChange,
  getTrendHistory,
  usesViewCount,
} from '@creator-planner/core/trends/evidence';

export const SOURCE_NAMES: Record<TrendSource, string> = {
  curated: 'Curated',
  sample: 'Sample',
  youtube: 'From YouTube',
  tiktok: 'From TikTok',
  instagram: 'From Instagram',
};

/** "TikTok · Short". */
export function formatTrendType({ platform, format }: Trend): string {
  return `${PLATFORM_NAMES[platform]} · ${TREND_FORMAT_NAMES[format]}`;
}

export function getFigureName(trend: Trend): string {
  return usesViewCount(trend) ? 'Views' : 'Momentum';
}

/** Appends " · up 18" to `text` if the trend has a change. */
export function appendChange(text: string, trend: Trend): string {
  const change = getTrendHistory(trend)?.change;
  return change ? `${text} · ${formatChange(change.amount)}` : text;
}
