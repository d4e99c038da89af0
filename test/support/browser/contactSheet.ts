import { readFileSync } from 'node:fs';

const MAX_COLUMN_COUNT = 5;

/** Lays out screenshots side by side, each above its name, and saves them as one picture. */
export async function writeContactSheet(browser, { captures, width, outputFile }) {
  const columnCount = Math.min(captures.length, MAX_COLUMN_COUNT);
  const figures = captures.map(
    ({ name, file }) =>
      `<figure><img src="data:image/png;base64,${readFileSync(file, 'base64')}">${name}</figure>`,
  );

  const page = await browser.newPage({ deviceScaleFactor: 1 });
  await page.setContent(`<!doctype html>
    <style>
      body { display: grid; grid-template-columns: repeat(${columnCount}, ${width}px); gap: 16px;
        width: max-content; margin: 0; padding: 16px; background: #dcdad2; font: 15px sans-serif }
      figure { margin: 0; text-align: center }
      img { display: block; width: 100%; margin-bottom: 8px; border-radius: 28px }
    </style>
    <body>${figures.join('')}</body>`);
  await page.locator('body').screenshot({ path: outputFile });
  await page.close();
}
