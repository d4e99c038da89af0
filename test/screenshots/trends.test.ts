import { refreshSampleTrends } from '../../dev/server/sampleTrends.ts';
import { test } from '../support/browser/screenshotFixtures.ts';
import { buildTrend, buildWatchItem } from '../support/builders.ts';

import { LIVED_IN_ACCOUNT } from './accounts/livedInAccount.ts';
import {
  ARABIC_TEXT,
  EMOJI_TEXT,
  JAPANESE_TEXT,
  LONG_TEXT_ACCOUNT,
} from './accounts/longTextAccount.ts';

const COLLECTED_VIDEO = buildTrend({
  source: 'youtube',
  platform: 'youtube',
  format: 'long_video',
  title: '20-Minute Apartment Workout, No Jumping',
  tags: ['home fitness'],
  observedAt: '2027-01-12T06:00:00.000Z',
  exampleUrl: 'https://example.com/video',
  metrics: { viewCount: 1_284_512, likeCount: 48_260, commentCount: 1_093 },
  observations: [410_000, 820_000, 1_284_512].map((viewCount, index) => ({
    date: `2027-01-1${index}`,
    momentum: 50,
    viewCount,
  })),
});

function buildTrendItem(trendId) {
  return buildWatchItem({ kind: 'trend', trendId, keyword: null });
}

test('trends', async ({ app, server, context, captureState }) => {
  await refreshSampleTrends(server.database, server.getNow());
  await app.launch(LIVED_IN_ACCOUNT);
  await app.pressButton('Watch One mat, five moves');
  await captureState('trends');

  await app.pressButton(/^Five-minute desk resets/);
  await captureState('trend-detail');

  await app.pressButton('Back');
  await app.pressButton('Format');
  await captureState('trends-format-filter');

  await app.pressControl('radio', 'Reel');
  await app.pressControl('radio', 'TikTok');
  await captureState('trends-no-results');

  await app.pressButton('Show all trends');
  await context.setOffline(true);
  await captureState('trends-offline');
});

test('trends without content', async ({ app, page, captureState }) => {
  const heldRequest = new Promise((resolve) => page.route('**/v1/trends', resolve, { times: 1 }));
  await app.launch();
  await captureState('trends-loading');

  await page.route('**/v1/**', (route) => route.abort());
  await (await heldRequest).abort();
  await app.findText('Couldn’t load trends').waitFor();
  await captureState('trends-error');

  await page.unroute('**/v1/**');
  await app.start();
  await app.findText('Edit platforms').waitFor();
  await captureState('trends-empty');

  await app.pressButton('Watchlist');
  await captureState('watchlist-empty');
});

test('trend sources', async ({ app, captureState }) => {
  const longTrends = [EMOJI_TEXT, JAPANESE_TEXT, ARABIC_TEXT].map((text, index) =>
    buildTrend({
      title: text.repeat(2).trim(),
      summary: text.repeat(4),
      hookPattern: text,
      tags: [text.slice(0, 30)],
      momentum: 40 - index,
    }),
  );
  const bareTrend = buildTrend({
    title: 'Day-in-my-life in 7 cuts',
    tags: ['routine', 'vlog'],
    momentum: 82,
  });
  await app.launch({ ...LONG_TEXT_ACCOUNT, trends: [bareTrend, COLLECTED_VIDEO, ...longTrends] });
  await app.findText(bareTrend.title).waitFor();
  await captureState('trends-long-text');

  await app.pressButton(/^Day-in-my-life/);
  await captureState('trend-detail-without-evidence');

  await app.pressButton('Back');
  await app.pressButton(/^20-Minute/);
  await captureState('trend-detail-youtube');

  await app.pressButton('Back');
  await app.pressButton(/^Stretch/);
  await captureState('trend-detail-long-text');
});

test('watchlist', async ({ app, server, context, captureState }) => {
  await refreshSampleTrends(server.database, server.getNow());
  await app.launch({
    watch: [
      buildTrendItem('sample-one-mat-five-moves'),
      buildTrendItem('sample-things-i-stopped-doing'),
      buildTrendItem('ended'),
      buildWatchItem({ keyword: 'day-in-my-life', createdAt: '2027-01-05T00:00:00.000Z' }),
      buildWatchItem({ keyword: 'kettlebell' }),
    ],
  });
  await app.pressButton(/^Watchlist, \d+ new/);
  await captureState('watchlist');

  await context.setOffline(true);
  await app.enterText('Keyword to watch', EMOJI_TEXT);
  await app.pressButton('Stop watching kettlebell');
  await captureState('watchlist-offline-removed');
});
