import { isDraftBlank } from '../drafts/draftContent.ts';
import { findLengthViolation } from '../drafts/postLength.ts';
import { PLATFORM_NAMES } from '../platforms.ts';
import type { DraftContent } from '../records/draft.ts';
import { formatCount } from '../text/numberText.ts';

/** Returns why the draft cannot be scheduled, or null if it can. */
export function describeScheduleBlocker(draft: DraftContent): string | null {
  if (isDraftBlank(draft)) return 'This draft is empty. Write something first.';

  const violation = findLengthViolation(draft);
  if (!violation) return null;

  const excessText = formatCount(violation.excessLength, 'character');
  const partText = violation.part === 'title' ? ' from the title' : '';
  return `Cut ${excessText}${partText} to schedule on ${PLATFORM_NAMES[draft.platform]}.`;
}
