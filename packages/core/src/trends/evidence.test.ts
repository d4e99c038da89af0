import { expect, test } from 'vitest';

import { buildTrend } from '../../../../test/support/builders.ts';

import { formatTrendFigure, getTrendHistory } from './evidence.ts';

const observations = [
  { date: '2027-01-10', momentum: 76, viewCount: 1_000 },
  { date: '2027-01-12', momentum: 94, viewCount: 5_000 },
];

test('one observation gives no history', () => {
  expect(getTrendHistory(buildTrend({ observations: observations.slice(1) }))).toBeNull();
});

test('the change compares the last two observations', () => {
  expect(getTrendHistory(buildTrend({ observations })).change).toEqual({
    amount: 18,
    sinceDate: '2027-01-10',
  });
});

test('a collected YouTube video shows its view count in place of momentum', () => {
  const trend = buildTrend({ source: 'youtube', metrics: { viewCount: 1_200_000 } });

  expect(formatTrendFigure(trend)).toBe('1.2M');
});

test('a collected YouTube video without a view count shows no figure', () => {
  expect(formatTrendFigure(buildTrend({ source: 'youtube' }))).toBeNull();
});

test('the history of a collected YouTube video holds raw view counts only', () => {
  expect(getTrendHistory(buildTrend({ source: 'youtube', observations }))).toMatchObject({
    points: [{ value: 1_000 }, { value: 5_000 }],
    change: null,
  });
});
