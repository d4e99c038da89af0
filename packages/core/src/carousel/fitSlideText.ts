import type { Slide } from '../records/draft.ts';

import type { Size } from './slideFormat.ts';
import { countLines, measureParagraphs, type WordMetrics } from './textMetrics.ts';

/** The area for a slide's text and its largest font sizes, in canvas units. */
export interface TextArea extends Size {
  maxHeadingSize: number;
  maxTextSize: number;
}

export interface FontMetrics {
  fontSize: number;
  lineHeight: number;
}

export interface SlideTextFit {
  heading: FontMetrics;
  text: FontMetrics;
  gap: number;
}

// A canvas unit is about one point in a phone's feed, where smaller text is not legible.
const MIN_HEADING_SIZE = 14;
const MIN_TEXT_SIZE = 11;
const MAX_TEXT_TO_HEADING_RATIO = 0.8;
const SIZE_STEP_COUNT = 24;
/** More than any text area holds at the minimum sizes. Longer input is not measured. */
const MAX_MEASURED_LENGTH = 5_000;

// Anything but Latin, Greek, Cyrillic and punctuation uses a taller system font.
const TALL_CHARACTER_PATTERN = /[^\s!-\u052F\u2010-\u20CF]/;
const LINE_HEIGHT_RATIOS = { heading: 1.14, tallHeading: 1.4, text: 1.45 };

function interpolateSize(maxSize: number, minSize: number, step: number): number {
  return maxSize - ((maxSize - minSize) * step) / SIZE_STEP_COUNT;
}

/** The largest size that keeps each word whole, ignoring words that break even at `minSize`. */
function getUnbrokenSize(paragraphs: WordMetrics[][], width: number, minSize: number): number {
  const sizes = paragraphs.flat().map((word) => Math.floor(width / word.width));
  return Math.min(...sizes.filter((size) => size >= minSize));
}

/** The largest font sizes at which `slide` fits `area`, or null if it fits at no legible size. */
export function fitSlideText(slide: Slide, area: TextArea): SlideTextFit | null {
  const heading = slide.heading.trim();
  const text = slide.text.trim();
  if (heading.length + text.length > MAX_MEASURED_LENGTH) return null;

  const headingParagraphs = measureParagraphs(heading);
  const textParagraphs = measureParagraphs(text);
  const headingRatio = TALL_CHARACTER_PATTERN.test(heading)
    ? LINE_HEIGHT_RATIOS.tallHeading
    : LINE_HEIGHT_RATIOS.heading;

  const maxHeadingSize = Math.min(
    area.maxHeadingSize,
    getUnbrokenSize(headingParagraphs, area.width, MIN_HEADING_SIZE),
  );
  const maxTextSize = Math.min(
    area.maxTextSize,
    getUnbrokenSize(textParagraphs, area.width, MIN_TEXT_SIZE),
    maxHeadingSize * MAX_TEXT_TO_HEADING_RATIO,
  );

  for (let step = 0; step <= SIZE_STEP_COUNT; step += 1) {
    const headingSize = interpolateSize(maxHeadingSize, MIN_HEADING_SIZE, step);
    const textSize = interpolateSize(maxTextSize, MIN_TEXT_SIZE, step);
    const fit = {
      heading: { fontSize: headingSize, lineHeight: headingSize * headingRatio },
      text: { fontSize: textSize, lineHeight: textSize * LINE_HEIGHT_RATIOS.text },
      gap: heading && text ? textSize : 0,
    };

    const height =
      countLines(headingParagraphs, area.width / headingSize) * fit.heading.lineHeight +
      fit.gap +
      countLines(textParagraphs, area.width / textSize) * fit.text.lineHeight;
    if (height <= area.height) return fit;
  }
  return null;
}
