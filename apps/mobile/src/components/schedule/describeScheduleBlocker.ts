import { findLengthViolation } from '@creator-planner/core/drafts/postLength';
import { PLATFORM_NAMES } from '@creator-planner/core/platforms';
import type { DraftContent } from '@creator-planner/core/records/draft';
import { formatCount } from '@creator-planner/core/text/numberText';

/** Returns why the draft cannot be scheduled, or null if it can. */
export function describeScheduleBlocker(draft: DraftContent): string | null {
  const violation = findLengthViolation(draft);
  if (!violation) return null;

  const excessText = formatCount(violation.excessLength, 'character');
  const partText = violation.part === 'title' ? ' from the title' : '';
  return `Cut ${excessText}${partText} to schedule on ${PLATFORM_NAMES[draft.platform]}.`;
}
