import { listDraftTexts } from '../../drafts/draftContent.ts';
import type { DraftContent } from '../../records/draft.ts';
import { formatList, quoteText } from '../messageText.ts';
import type { Tip } from '../tip.ts';

// Phrases that creators commonly write themselves, such as "game changer", are not listed.
const STOCK_PHRASES = [
  "in today['’]s (?:fast-paced|digital|ever-changing|ever-evolving)(?: digital| business)? (?:world|age|landscape)",
  'ever-(?:evolving|changing) (?:world|landscape)',
  'delv(?:e|es|ing) (?:deep |deeper )?into',
  '(?:unlock|unleash|harness) the (?:full )?(?:power|potential|secrets) of',
  '(?:unlock|unleash) your (?:full |true )?potential',
  'embark on (?:a|an|this|your) (?:exciting |transformative )?journey',
  'navigat(?:e|ing) the complexities',
  '(?:rich|vibrant) tapestry',
  '(?:stands|serves) as a testament to',
  "it(?:['’]s| is) important to note",
  'dive into the (?:exciting |fascinating )?world of',
  'elevate your (?:\\w{1,20} )?game',
  'revolutioni[sz]e the way',
  'look no further',
  'as an AI language model',
];
const STOCK_PHRASE_PATTERN = new RegExp(`\\b(?:${STOCK_PHRASES.join('|')})\\b`, 'gi');

export function findStockPhrase(content: DraftContent): Tip | null {
  const phrases = listDraftTexts(content).join('\n').match(STOCK_PHRASE_PATTERN);
  if (!phrases) return null;

  return {
    kind: 'stockPhrase',
    summary: 'a phrase sounds like AI',
    message: `${formatList([...new Set(phrases)], quoteText)} can read as stock AI writing, so say it your own way.`,
  };
}
