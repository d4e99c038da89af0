import { expect } from '@playwright/test';

import { test } from '../support/browser/fixtures.ts';
import { buildTrend, buildWatchItem } from '../support/builders.ts';

async function dragFrom(locator, { deltaX, deltaY }) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const { mouse } = locator.page();

  await mouse.down();
  await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 12 });
  await mouse.up();
}

async function openWatchlist(app) {
  const trend = buildTrend({ title: 'Desk resets' });
  await app.launch({
    trends: [trend],
    watch: [buildWatchItem({ kind: 'trend', trendId: trend.id, keyword: null })],
  });
  await app.pressButton('Watchlist');
  await app.findText('Watched trends').waitFor();
}

test('a swipe removes a watched trend', async ({ app }) => {
  await openWatchlist(app);

  await dragFrom(app.findText('Desk resets'), { deltaX: -150, deltaY: 0 });

  await expect(app.findText('Nothing on your Watchlist yet')).toBeVisible();
});

test('a mostly vertical drag does not remove a watched trend', async ({ app }) => {
  await openWatchlist(app);

  await dragFrom(app.findText('Desk resets'), { deltaX: -120, deltaY: 400 });

  await expect(app.findText('Watched trends')).toBeVisible();
});

test('a swipe moves the Pipeline to its next stage', async ({ app }) => {
  await app.launch();
  await app.openTab('Create');
  await app.pressButton('Pipeline');

  await dragFrom(app.findText('Catch it before it’s gone'), { deltaX: -150, deltaY: 0 });

  await expect(app.findText('No outlines yet')).toBeInViewport({ ratio: 1 });
});
