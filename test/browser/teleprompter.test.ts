import { expect } from '@playwright/test';

import { test } from '../support/browser/fixtures.ts';
import { buildDraft } from '../support/builders.ts';

const COUNTDOWN_SECONDS = 3;
// The longest section has the fewest seconds, so a constant scroll speed fails these tests.
const SCRIPT = [
  { label: 'Open', text: 'You own a doorway, so you own a gym that never closes', seconds: 4 },
  { label: 'Move', text: 'Hold the frame', seconds: 10 },
  { label: 'End', text: 'And breathe', seconds: 6 },
];

async function getCueTop(app, sectionIndex) {
  return (await app.findText(SCRIPT[sectionIndex].text).boundingBox()).y;
}

async function startScript(app, page) {
  await app.pressButton('Start');
  for (let seconds = COUNTDOWN_SECONDS; seconds > 0; seconds -= 1) {
    await app.findControl('timer', `Starting in ${seconds}`).waitFor();
    await page.clock.runFor(1_000);
  }
  await page.getByRole('timer').waitFor({ state: 'detached' });
}

test.beforeEach(async ({ app, page }) => {
  await page.clock.install();
  await app.launch({ drafts: [buildDraft({ hook: 'Doorway gym', script: SCRIPT })] });
  await app.openTab('Create');
  await app.pressButton(/Doorway gym/);
  await app.pressButton('Teleprompter');
  await expect
    .poll(async () => (await getCueTop(app, 1)) - (await getCueTop(app, 0)))
    .toBeGreaterThan(150);
  await page.clock.pauseAt(Date.now() + 10_000);
});

test('a section reaches the reading line when the preceding seconds have passed', async ({
  app,
  page,
}) => {
  const readingLineTop = await getCueTop(app, 0);
  await startScript(app, page);

  await page.clock.runFor(4_000);

  expect(Math.abs((await getCueTop(app, 1)) - readingLineTop)).toBeLessThan(8);
});

test('the script advances half as far at half speed', async ({ app, page }) => {
  const readingLineTop = await getCueTop(app, 0);
  for (let pressCount = 0; pressCount < 5; pressCount += 1) await app.pressButton('Slower');
  await startScript(app, page);

  await page.clock.runFor(8_000);

  expect(Math.abs((await getCueTop(app, 1)) - readingLineTop)).toBeLessThan(8);
});

test('a tap on the script stops it', async ({ app, page }) => {
  await startScript(app, page);
  await page.clock.runFor(2_500);

  await app.pressControl('slider', 'Script');
  await app.findControl('button', 'Resume').waitFor();
  await page.clock.runFor(5_000);

  await expect(app.findText('0:02 / 0:20')).toBeVisible();
});

test('a drag moves the script to another section', async ({ app, page }) => {
  await page.clock.resume();
  const distance = (await getCueTop(app, 1)) - (await getCueTop(app, 0));

  await page.mouse.move(200, 600);
  await page.mouse.down();
  await page.mouse.move(200, 600 - distance - 50, { steps: 20 });

  await expect(app.findControl('slider', 'Script')).toHaveAttribute(
    'aria-valuetext',
    'Hold the frame',
  );
});

test('Restart returns to the start of the script', async ({ app, page }) => {
  await startScript(app, page);
  await page.clock.runFor(5_000);

  await app.pressButton('Restart');
  await page.clock.runFor(2_000);

  await expect(app.findText('0:00 / 0:20')).toBeVisible();
});

test('Go again restarts a finished script', async ({ app, page }) => {
  await startScript(app, page);
  await page.clock.runFor(21_000);
  await app.findText('That’s a wrap').waitFor();

  await app.pressButton('Go again');
  await page.clock.runFor(500);

  await expect(page.getByRole('timer')).toBeVisible();
  await expect(app.findText('0:00 / 0:20')).toBeVisible();
});
