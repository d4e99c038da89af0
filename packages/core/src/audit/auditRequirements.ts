import type { DraftContent } from '../records/draft.ts';

export const MIN_AUDIT_LENGTHS = { hook: 5, body: 20 };

/** Returns the field that is too short for an audit, or null if the draft can be audited. */
export function findTooShortField({
  hook,
  body,
}: Pick<DraftContent, 'hook' | 'body'>): 'hook' | 'body' | null {
  if (hook.trim().length < MIN_AUDIT_LENGTHS.hook) return 'hook';
  if (body.trim().length < MIN_AUDIT_LENGTHS.body) return 'body';
  return null;
}
