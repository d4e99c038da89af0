import type { DraftContent } from '../../records/draft.ts';
import { countWords } from '../../script/scriptTiming.ts';
import { formatList } from '../messageText.ts';
import type { Tip } from '../tip.ts';

const MAX_SLIDE_WORD_COUNT = 50;

export function findOverfullSlide({ slides }: DraftContent): Tip | null {
  const slideNumbers = slides.flatMap(({ heading, text }, index) =>
    countWords(`${heading}\n${text}`) > MAX_SLIDE_WORD_COUNT ? [index + 1] : [],
  );
  if (slideNumbers.length === 0) return null;

  const numberList = formatList(slideNumbers, String);
  const subject =
    slideNumbers.length === 1 ? `Slide ${numberList} has` : `Slides ${numberList} have`;
  return {
    kind: 'overfullSlide',
    summary: 'a slide is too full',
    message: `${subject} more than ${MAX_SLIDE_WORD_COUNT} words, which is a lot to read between swipes.`,
  };
}
