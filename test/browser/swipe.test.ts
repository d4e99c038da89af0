import { expect } from '@playwright/test';

import { test } from '../support/browser/fixtures.ts';
import { buildTrend, buildWatchItem } from '../support/builders.ts';

const DRAG_STEP_COUNT = 12;

test.use({ hasTouch: true });

/** Drags with a finger, from the centre of `locator`. */
async function dragFrom(locator, { deltaX, deltaY }) {
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const session = await locator.page().context().newCDPSession(locator.page());

  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const progress = step / DRAG_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width / 2 + deltaX * progress, y: y + height / 2 + deltaY * progress },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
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
