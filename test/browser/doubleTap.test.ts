import { expect } from '@playwright/test';

import { test } from '../support/browser/fixtures.ts';

async function openPlatformsStep(app) {
  await app.start();
  await app.signIn();
  await app.pressControl('radio', 'Cooking');
  await app.pressButton('Continue');
  await app.pressControl('checkbox', 'TikTok');
}

/** Stops the page's clock, so that a slow machine cannot separate the two taps. */
async function doubleTap(page, control) {
  await page.evaluate(() => {
    const timeMs = performance.now();
    performance.now = () => timeMs;
  });
  await control.dblclick({ delay: 50 });
}

test('a double tap on Continue does not also confirm the consent step', async ({ app, page }) => {
  await openPlatformsStep(app);

  await doubleTap(page, app.findControl('button', 'Continue'));

  await expect(app.findText('Agree and start')).toBeVisible();
});

test('a double tap on a stepper counts twice', async ({ app, page }) => {
  await openPlatformsStep(app);
  await app.pressButton('Continue');

  await doubleTap(page, app.findControl('button', 'More posts'));

  await expect(app.findText('5')).toBeVisible();
});
