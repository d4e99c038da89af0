import type { RefusalReason } from '../api/sync.ts';
import type { SyncedRecord } from '../records/collections.ts';
import { formatNumber } from '../text/numberText.ts';
import { MAX_FIELD_LENGTH } from '../text/storableText.ts';

function hasOverlongText(value: unknown): boolean {
  if (typeof value === 'string') return value.length > MAX_FIELD_LENGTH;
  return typeof value === 'object' && value !== null && Object.values(value).some(hasOverlongText);
}

/** Tells the creator why the server refused `record`, and what to do about it. */
export function describeRefusal(
  reason: RefusalReason | undefined,
  record: SyncedRecord | null,
): string {
  if (hasOverlongText(record)) {
    return `Part of it is over ${formatNumber(MAX_FIELD_LENGTH)} characters. Shorten it to sync.`;
  }

  switch (reason) {
    case 'too_large':
      return 'It’s too long to sync. Shorten it or split it in two.';
    case 'missing_draft':
      return 'Its draft hasn’t synced yet. Fix the draft, then try again.';
    case 'record_limit':
      return 'Your account has no room for more of these. Delete a few, then try again.';
    default:
      return 'We couldn’t save this to your account. Edit it, or try again.';
  }
}
