import type { Trend } from '../api/trends.ts';
import { formatCompactNumber } from '../text/numberText.ts';

/** YouTube's policies forbid derived scores, so a collected video shows its raw view count. */
export function usesViewCount(trend: Trend): boolean {
  return trend.source === 'youtube';
}

/** The figure on a trend's card, or null if it is a view count that YouTube did not report. */
export function formatTrendFigure(trend: Trend): string | null {
  if (!usesViewCount(trend)) return String(trend.momentum);

  const { viewCount } = trend.metrics;
  return viewCount === undefined ? null : formatCompactNumber(viewCount);
}

export interface TrendHistory {
  points: { date: string; value: number }[];
  firstDate: string;
  lastDate: string;
  /** Between the last two observations. Null for a view count, where it would be derived data. */
  change: { amount: number; sinceDate: string } | null;
}

/** Returns null unless the trend has two or more real observations. */
export function getTrendHistory(trend: Trend): TrendHistory | null {
  const points = trend.observations.flatMap(({ date, momentum, viewCount }) => {
    const value = usesViewCount(trend) ? viewCount : momentum;
    return value === null ? [] : [{ date, value }];
  });

  const [first] = points;
  const [previous, last] = points.slice(-2);
  if (!first || !previous || !last) return null;

  const change = { amount: last.value - previous.value, sinceDate: previous.date };
  return {
    points,
    firstDate: first.date,
    lastDate: last.date,
    change: usesViewCount(trend) ? null : change,
  };
}

export function formatChange(amount: number): string {
  if (amount === 0) return 'steady';
  return amount > 0 ? `up ${amount}` : `down ${-amount}`;
}
