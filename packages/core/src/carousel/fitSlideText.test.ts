import { expect, test } from 'vitest';

import { fitSlideText } from './fitSlideText.ts';

const area = { width: 300, height: 300, maxHeadingSize: 40, maxTextSize: 20 };
const sentence = 'Sit tall, hold the backrest and look behind you. ';

function fitSlide(slide) {
  return fitSlideText({ heading: '', text: '', ...slide }, area);
}

test('a short slide takes the largest sizes', () => {
  const fit = fitSlide({ heading: 'Twist', text: sentence });

  expect(fit).toMatchObject({ heading: { fontSize: 40 }, text: { fontSize: 20 } });
});

test('a long text takes a smaller size', () => {
  expect(fitSlide({ text: sentence.repeat(10) }).text.fontSize).toBeLessThan(20);
});

test('blank lines count toward the height', () => {
  expect(fitSlide({ text: 'Go\n\n'.repeat(7) }).text.fontSize).toBeLessThan(20);
});

test('a heading shrinks to keep a long word on one line', () => {
  expect(fitSlide({ heading: 'Internationalization' }).heading.fontSize).toBeLessThan(32);
});

test('a word wider than the slide at every size breaks, and does not shrink the heading', () => {
  expect(fitSlide({ heading: 'a'.repeat(60) }).heading.fontSize).toBe(40);
});

test('the text stays smaller than a heading that a long word has shrunk', () => {
  const fit = fitSlide({ heading: 'Geschwindigkeitsbegrenzung', text: 'Slow down.' });

  expect(fit.text.fontSize).toBeLessThan(fit.heading.fontSize);
});

test.each(['تمارين', '椅子', 'Go 💪'])(
  'the heading "%s" has taller lines than a Latin one',
  (heading) => {
    expect(fitSlide({ heading }).heading.lineHeight).toBeGreaterThan(
      fitSlide({ heading: 'Café’s' }).heading.lineHeight,
    );
  },
);

test('a slide without text has no gap under its heading', () => {
  expect(fitSlide({ heading: 'Twist', text: ' \n' }).gap).toBe(0);
});

test.each([
  ['English', sentence.repeat(30)],
  ['Japanese', '椅子から立たずにできます。'.repeat(50)],
  ['one word', 'a'.repeat(2_000)],
  ['the storage limit', 'a '.repeat(25_000)],
])('text that overflows at the smallest legible size does not fit: %s', (_name, text) => {
  expect(fitSlide({ text })).toBeNull();
});
