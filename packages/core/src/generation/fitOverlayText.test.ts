import { expect, test } from 'vitest';

import { countLines, measureParagraphs } from '../carousel/textMetrics.ts';

import { fitOverlayText } from './fitOverlayText.ts';

const area = { width: 166, height: 152 };

function countFittedLines(text) {
  return countLines(measureParagraphs(text), area.width / fitOverlayText(text, area).fontSize);
}

test.each([
  '',
  'WOW',
  'WOW WOW WOW WOW',
  '毎日五分で変わる体',
  'خمس دقائق فقط يوميا',
  '😮😮😮😮😮😮😮',
])('the lines of "%s" fit the height of the area', (text) => {
  const { lineHeight } = fitOverlayText(text, area);

  expect(countFittedLines(text) * lineHeight).toBeLessThanOrEqual(area.height);
});

test('a long word is set smaller instead of being broken', () => {
  expect(countFittedLines('UNBELIEVABLE')).toBe(1);
});

test('a word too long for one line stays legible', () => {
  expect(fitOverlayText('MUSKELKATERVERMEIDUNG', area).fontSize).toBe(16);
});

test('a short word takes the largest font size', () => {
  expect(fitOverlayText('NO', area).fontSize).toBe(48);
});
