import type { DraftContent } from '../records/draft.ts';

import { type PostSegments, splitPostSegments } from './postSegments.ts';
import { findAngleBrackets } from './rules/angleBrackets.ts';
import { findCutHook } from './rules/cutHook.ts';
import { findMissingCallToAction } from './rules/missingCallToAction.ts';
import { findOverfullSlide } from './rules/overfullSlide.ts';
import { findRepeatedHashtags } from './rules/repeatedHashtags.ts';
import { findScriptOverrun } from './rules/scriptOverrun.ts';
import { findStockPhrase } from './rules/stockPhrase.ts';
import { findTooManyBytes } from './rules/tooManyBytes.ts';
import { findTooManyHashtags } from './rules/tooManyHashtags.ts';
import { findUnfilledPlaceholder } from './rules/unfilledPlaceholder.ts';
import { findUntappableLink } from './rules/untappableLink.ts';
import type { Tip } from './tip.ts';

const RULES: ((content: DraftContent, segments: PostSegments) => Tip | null)[] = [
  findUnfilledPlaceholder,
  findAngleBrackets,
  findTooManyBytes,
  findTooManyHashtags,
  findRepeatedHashtags,
  findCutHook,
  findUntappableLink,
  findScriptOverrun,
  findOverfullSlide,
  findStockPhrase,
  findMissingCallToAction,
];

/**
 * Returns at most one tip of each kind, most severe first. The editor calls this on every
 * keystroke, so each rule must take linear time.
 */
export function findTips(content: DraftContent): Tip[] {
  const segments = splitPostSegments(content);
  return RULES.flatMap((findTip) => findTip(content, segments) ?? []);
}
