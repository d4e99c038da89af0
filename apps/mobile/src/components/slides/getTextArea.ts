import type { TextArea } from '@creator-planner/core/carousel/fitSlideText';

import type { SlideDeck } from './slideDeck.ts';
import type { Rectangle } from './themes/slideTheme.ts';

/** The position and limits of the text of the slide at `index`, in canvas units. */
export function getTextArea({ format, theme }: SlideDeck, index: number): Rectangle & TextArea {
  const x = format.insets.side + theme.margins.side;
  const y = format.insets.top + theme.margins.top;

  return {
    x,
    y,
    width: format.width - 2 * x,
    height: format.height - y - format.insets.bottom - theme.margins.bottom,
    maxHeadingSize: index === 0 ? theme.coverHeadingSize : theme.pageHeadingSize,
    maxTextSize: theme.textSize,
  };
}
