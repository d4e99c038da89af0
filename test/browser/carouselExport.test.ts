import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { ARABIC_TEXT, EMOJI_TEXT, JAPANESE_TEXT } from '../screenshots/accounts/longTextAccount.ts';
import { test } from '../support/browser/fixtures.ts';
import { buildDraft } from '../support/builders.ts';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

const SLIDES = [
  { heading: 'Desk stretches', text: 'One minute each.' },
  { heading: 'Twist', text: 'Sit tall.' },
  { heading: 'Reach', text: 'Arms up.' },
];

const EXTREME_SLIDES = [
  {
    heading: 'Your calendar has room for everything except your spine, and it shows by three',
    text: '',
  },
  { heading: 'Go', text: '' },
  { heading: 'Why it works', text: 'Sit tall, hold the backrest and look behind you. '.repeat(12) },
  { heading: 'W'.repeat(70), text: `example.com/${'routine'.repeat(12)}` },
  { heading: EMOJI_TEXT, text: '💪🔥'.repeat(30) },
  { heading: JAPANESE_TEXT, text: JAPANESE_TEXT.repeat(5) },
  { heading: ARABIC_TEXT, text: ARABIC_TEXT.repeat(5) },
  { heading: 'Every hour', text: 'Stand up\n'.repeat(14) },
  // This ligature is several times wider than its estimate.
  { heading: '', text: '\uFDFD '.repeat(60) },
];

test.use({ deviceScaleFactor: 2 });

async function openExport(app, content) {
  await app.launch({ drafts: [buildDraft({ hook: 'Sit less', slides: SLIDES, ...content })] });
  await app.openTab('Create');
  await app.pressButton(/Sit less/);
  await app.pressButton('Export');
}

/** Returns the saved PNG files, in slide order. */
async function saveImages(app, page) {
  const downloads = [];
  page.on('download', (download) => downloads.unshift(download));
  page.once('dialog', (dialog) => dialog.accept());

  await app.pressButton('Save to Photos');
  await expect.poll(() => downloads.length).toBe(SLIDES.length);
  return Promise.all(downloads.map(async (download) => readFile(await download.path())));
}

/** Runs in the page. Lists the texts that leave `slide` or overlap its page number. */
function listOverflowingTexts(slide) {
  const bounds = slide.getBoundingClientRect();
  const [, pageNumber, ...texts] = slide.querySelectorAll('div[dir]');
  const headerBottom = pageNumber.getBoundingClientRect().bottom;

  return texts
    .filter((text) => {
      const range = document.createRange();
      range.selectNodeContents(text);
      const { top, right, bottom, left } = range.getBoundingClientRect();
      return (
        top < headerBottom || right > bounds.right || bottom > bounds.bottom || left < bounds.left
      );
    })
    .map((text) => text.textContent);
}

for (const [platform, expectedHeight] of [
  ['instagram', 1350],
  ['tiktok', 1920],
  ['youtube', 1080],
]) {
  test(`each slide for ${platform} is saved at 1080 × ${expectedHeight}`, async ({ app, page }) => {
    await openExport(app, { platform });

    const images = await saveImages(app, page);

    const sizes = images.map((image) => [
      image.readUInt32BE(PNG_WIDTH_OFFSET),
      image.readUInt32BE(PNG_HEIGHT_OFFSET),
    ]);
    expect(sizes).toEqual(SLIDES.map(() => [1080, expectedHeight]));
  });
}

test('the saved images are the same in dark mode', async ({ app, page }) => {
  await openExport(app);
  const lightImages = await saveImages(app, page);
  await app.pressButton('Done');
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.pressButton('Export');

  const darkImages = await saveImages(app, page);

  expect(Buffer.concat(darkImages).equals(Buffer.concat(lightImages))).toBe(true);
});

test('the PDF has one 1080 × 1350 page per slide', async ({ app, page }) => {
  await openExport(app, { platform: 'linkedin' });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton('Share PDF'),
  ]);

  const pdf = await readFile(await download.path(), 'latin1');
  expect(pdf.match(/\/MediaBox \[.*\]/g)).toEqual(SLIDES.map(() => '/MediaBox [0 0 1080 1350]'));
});

for (const theme of ['Bold', 'Editorial', 'Pop']) {
  test(`long, short, emoji and non-Latin text fits in the ${theme} theme`, async ({ app }) => {
    await openExport(app, { slides: EXTREME_SLIDES });

    await app.pressControl('radio', theme);

    await expect(app.findControl('button', 'Save to Photos')).toBeEnabled();
    for (const index of EXTREME_SLIDES.keys()) {
      const slide = app.findControl('img', new RegExp(`^Slide ${index + 1} of`));
      await expect.poll(() => slide.evaluate(listOverflowingTexts)).toEqual([]);
    }
  });
}
