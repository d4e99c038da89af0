import type { TextArea } from '@creator-planner/core/carousel/fitSlideText';

import type { SlideDeck } from './slideDeck.ts';
import type { Rectangle } from './themes/slideTheme.ts';

/** The position and limits of the text of the slide at `index`, in canvas units. */
export function getTextArea(
  { slides, format, theme }: SlideDeck,
  index: number,
): Rectangle & TextArea {
  const x = format.insets.side + theme.margins.side;
  const y = format.insets.top + theme.margins.top;
  const width = format.width - 2 * x;

  // Side insets narrow the heading with its area, so its lines break as in the other formats.
  const headingScale = width / (format.width - 2 * theme.margins.side);
  const isTitleSlide = index === 0 || slides[index]?.text.trim() === '';
  const headingSize = isTitleSlide ? theme.coverHeadingSize : theme.pageHeadingSize;

  return {
    x,
    y,
    width,
    height: format.height - y - format.insets.bottom - theme.margins.bottom,
    maxHeadingSize: headingSize * headingScale,
    maxTextSize: theme.textSize,
  };
}
