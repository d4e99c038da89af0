import { buildSlidesText, splitHashtagBlock } from '../../drafts/postText.ts';
import { listSegmentTexts } from '../../preview/textSegments.ts';
import type { DraftContent } from '../../records/draft.ts';
import { countWords } from '../../script/scriptTiming.ts';
import { isEnglish } from '../language.ts';
import type { Tip } from '../tip.ts';

/** A draft with fewer words after its hook is unfinished, or short on purpose. */
const MIN_WORD_COUNT = 30;
/** A question within this many code units of the end of a text is addressed to the reader. */
const ENDING_LENGTH = 200;

const ACTION_VERBS =
  'apply|book|bookmark|buy|call|check|click|come|connect|donate|double.tap|download|drop|' +
  'e-?mail|follow|get|give|grab|head|hit|join|learn|leave|like this|listen|message|order|pass|' +
  'pick|pin|pop in|pre-?order|reach|read|register|reply|repost|save|say|screenshot|send|set|' +
  'share|shop|show|sign up|start|steal|stitch|stop by|submit|swipe|tag|tap|tell|try|turn on|' +
  'use|visit|vote|watch';
// A verb is an imperative at the start of a line, or after punctuation, an emoji or a lead-in word.
const IMPERATIVE_PATTERN = new RegExp(
  `(?:^|[^\\w\\s]|\\b(?:and|or|so|then|now|go|just|please|(?:forget|sure|free) to) ) {0,2}(?:${ACTION_VERBS})\\b`,
  'im',
);
const REQUEST_PHRASES =
  'bio|links?|comments?|below|DMs?|inbox|RSVP|subscribe|notifications|stay tuned|see you|' +
  "let (?:me|us) know|curious|(?:love|like|want) to (?:hear|know)|let['’]s (?:talk|chat|connect)";
const REQUEST_PATTERN = new RegExp(`\\b(?:${REQUEST_PHRASES})\\b|👇|⬇`, 'i');

export function findMissingCallToAction(content: DraftContent): Tip | null {
  if (content.cta.trim() !== '') return null;

  const texts = [
    splitHashtagBlock(content.body).prose,
    buildSlidesText(content.slides),
    content.script.map((section) => section.text).join('\n'),
  ];
  const fullText = [content.hook, ...texts].join('\n');
  // The patterns cannot recognize a call to action in another language.
  if (!isEnglish(fullText) || countWords(texts.join('\n')) < MIN_WORD_COUNT) return null;

  const hasCallToAction =
    texts.some((text) => text.slice(-ENDING_LENGTH).includes('?')) ||
    REQUEST_PATTERN.test(fullText) ||
    IMPERATIVE_PATTERN.test(fullText) ||
    listSegmentTexts(fullText, 'link').length > 0;
  if (hasCallToAction) return null;

  return {
    kind: 'missingCallToAction',
    summary: 'no call to action yet',
    message: 'Your call to action is empty, so add a question or one thing to do next.',
  };
}
