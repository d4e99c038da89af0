import { fitSlideText } from '@creator-planner/core/carousel/fitSlideText';
import { formatList } from '@creator-planner/core/tips/messageText';

import { getTextArea } from '../../components/slides/getTextArea.ts';
import type { SlideDeck } from '../../components/slides/slideDeck.ts';

interface ExportBlocker {
  message: string;
  /** The first slide to edit. */
  slideIndex: number;
}

function createBlocker(slideIndexes: number[], description: string): ExportBlocker | null {
  const [slideIndex] = slideIndexes;
  if (slideIndex === undefined) return null;

  const numbers = formatList(slideIndexes, (index) => String(index + 1));
  const subject = slideIndexes.length === 1 ? `Slide ${numbers} is` : `Slides ${numbers} are`;
  return { message: `${subject} ${description}.`, slideIndex };
}

export function findExportBlocker(deck: SlideDeck): ExportBlocker | null {
  const overlongIndexes = deck.slides.flatMap((slide, index) =>
    fitSlideText(slide, getTextArea(deck, index)) ? [] : [index],
  );
  const emptyIndexes = deck.slides.flatMap(({ heading, text }, index) =>
    `${heading}${text}`.trim() === '' ? [index] : [],
  );

  return (
    createBlocker(overlongIndexes, 'too long to read on a phone') ??
    createBlocker(emptyIndexes, 'still empty')
  );
}
