import { getFieldName } from '../drafts/textAddress.ts';
import type { DraftContent } from '../records/draft.ts';
import { formatCount } from '../text/numberText.ts';
import { MAX_FIELD_LENGTH } from '../text/storableText.ts';

import { findTooShortField, MIN_AUDIT_LENGTHS } from './auditRequirements.ts';
import { splitPastedText } from './splitPastedText.ts';

/** Returns why the draft is too short to audit, or null if it is long enough. */
export function describeAuditBlocker(content: DraftContent): string | null {
  const field = findTooShortField(content);
  if (!field) return null;

  const fieldName = getFieldName({ field }, content.platform).toLowerCase();
  return `Audit needs a ${fieldName} of ${MIN_AUDIT_LENGTHS[field]}+ characters.`;
}

/** Returns why pasted text cannot be saved and audited, or null if it can. */
export function describePasteBlocker(text: string): string | null {
  const excessLength = text.length - MAX_FIELD_LENGTH;
  if (excessLength > 0) return `Cut ${formatCount(excessLength, 'character')} to audit this.`;

  switch (findTooShortField(splitPastedText(text))) {
    case 'hook':
      return `Start with a hook of ${MIN_AUDIT_LENGTHS.hook}+ characters.`;
    case 'body':
      return `Add ${MIN_AUDIT_LENGTHS.body}+ characters after the first line or sentence.`;
    case null:
      return null;
  }
}
