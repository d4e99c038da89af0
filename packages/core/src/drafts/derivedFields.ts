import type { Audit } from '../records/audit.ts';
import { compareStrings } from '../records/recordFields.ts';
import type { Slot } from '../records/slot.ts';

export const DRAFT_STATUSES = ['draft', 'scheduled', 'posted'] as const;
export type DraftStatus = (typeof DRAFT_STATUSES)[number];

export function getDraftStatus(slot: Pick<Slot, 'posted'> | null | undefined): DraftStatus {
  if (!slot) return 'draft';
  return slot.posted ? 'posted' : 'scheduled';
}

/** Groups audits by `draftId`, newest first. The first audit of a group gives `lastScore`. */
export function groupAuditsByDraft(audits: readonly Audit[]): Map<string, Audit[]> {
  const sortedAudits = [...audits].sort((left, right) =>
    compareStrings(right.createdAt, left.createdAt),
  );

  const groups = new Map<string, Audit[]>();
  for (const audit of sortedAudits) {
    const group = groups.get(audit.draftId) ?? [];
    group.push(audit);
    groups.set(audit.draftId, group);
  }
  return groups;
}
