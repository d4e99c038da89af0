import path from 'node:path';

import { writeContactSheet } from './contactSheet.ts';
import { test as baseTest } from './fixtures.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../../screenshots');
const ANIMATION_DURATION_MS = 400;

const REGULAR_PHONE = { viewport: { width: 393, height: 852 }, insets: { top: 54, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const LIGHT_VARIANT = { name: 'light', colorScheme: 'light', ...REGULAR_PHONE };
const VARIANTS = [
  LIGHT_VARIANT,
  { name: 'dark', colorScheme: 'dark', ...REGULAR_PHONE },
  { name: 'small', colorScheme: 'light', ...SMALL_PHONE },
];

async function applyVariant(page, session, { colorScheme, viewport, insets }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.waitForTimeout(ANIMATION_DURATION_MS);

  // A sheet that opens after another one has closed is still moving at this time.
  for (const sheet of await page.getByRole('dialog').elementHandles()) {
    await Promise.allSettled([sheet.waitForElementState('stable')]);
  }
}

/**
 * `captureState(name)` saves the current state in each variant as `screenshots/VARIANT/NAME.png`.
 * The states of one test form the contact sheets `screenshots/sheets/TEST-VARIANT.png`.
 */
export const test = baseTest.extend({
  captureState: async ({ page, context, browser }, provideFixture, testInfo) => {
    const session = await context.newCDPSession(page);
    await applyVariant(page, session, LIGHT_VARIANT);
    const captures = [];

    await provideFixture(async (name) => {
      for (const variant of VARIANTS) {
        const file = path.join(OUTPUT_DIRECTORY, variant.name, `${name}.png`);
        await applyVariant(page, session, variant);
        await page.screenshot({ path: file });
        captures.push({ name, variant, file });
      }
      await applyVariant(page, session, LIGHT_VARIANT);
    });

    const sheetName = testInfo.title.toLowerCase().replace(/\W+/g, '-');
    for (const [variant, group] of Map.groupBy(captures, (capture) => capture.variant)) {
      const outputFile = path.join(OUTPUT_DIRECTORY, 'sheets', `${sheetName}-${variant.name}.png`);
      await writeContactSheet(browser, {
        captures: group,
        width: variant.viewport.width,
        outputFile,
      });
    }
  },
});
