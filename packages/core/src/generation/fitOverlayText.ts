import type { FontMetrics } from '../carousel/fitSlideText.ts';
import type { Size } from '../carousel/slideFormat.ts';
import { countLines, measureParagraphs } from '../carousel/textMetrics.ts';

const MAX_FONT_SIZE = 48;
/** A word that does not fit one line at this size is broken instead. */
const MIN_UNBROKEN_FONT_SIZE = 16;
const FONT_SIZE_STEP_RATIO = 0.95;

// Accented capitals and other writing systems need more room between lines.
const TALL_CHARACTER_PATTERN = /[^ -~\u2010-\u20CF]/;

/** The largest font size at which `text` fits `area`, in the units of `area`. */
export function fitOverlayText(text: string, area: Size): FontMetrics {
  // A line can also break after a hyphen.
  const paragraphs = measureParagraphs(text.replaceAll('-', '- '));
  const lineHeightRatio = TALL_CHARACTER_PATTERN.test(text) ? 1.35 : 1.05;
  const wordSizes = paragraphs.flat().map((word) => Math.floor(area.width / word.width));

  let fontSize = Math.max(Math.min(MAX_FONT_SIZE, ...wordSizes), MIN_UNBROKEN_FONT_SIZE);
  while (countLines(paragraphs, area.width / fontSize) * fontSize * lineHeightRatio > area.height) {
    fontSize *= FONT_SIZE_STEP_RATIO;
  }
  return { fontSize, lineHeight: fontSize * lineHeightRatio };
}
