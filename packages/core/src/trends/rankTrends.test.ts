import { DateTime } from 'luxon';
import { expect, test } from 'vitest';

import { buildTrend } from '../../../../test/support/builders.ts';

import { rankTrends } from './rankTrends.ts';

const now = DateTime.utc(2027, 1, 12);

test('niche matches rank first, and each group by momentum', () => {
  const trends = [
    buildTrend({ momentum: 80 }),
    buildTrend({ momentum: 10, matchedTags: ['fitness'] }),
    buildTrend({ momentum: 99 }),
    buildTrend({ momentum: 20, matchedTags: ['fitness'] }),
  ];

  expect(rankTrends(trends, ['tiktok'], now).map((trend) => trend.momentum)).toEqual([
    20, 10, 99, 80,
  ]);
});

test('a trend on another platform is hidden', () => {
  expect(rankTrends([buildTrend({ platform: 'youtube' })], ['tiktok'], now)).toEqual([]);
});

test('a trend is hidden from its expiry on', () => {
  expect(rankTrends([buildTrend({ expiresAt: now.toISO() })], ['tiktok'], now)).toEqual([]);
});
