import { groupAuditsByDraft } from '@creator-planner/core/drafts/derivedFields';
import type { Audit } from '@creator-planner/core/records/audit';
import type { Draft } from '@creator-planner/core/records/draft';
import { compareStrings } from '@creator-planner/core/records/recordFields';
import type { Slot } from '@creator-planner/core/records/slot';
import { useMemo } from 'react';

import { useRecords } from '../useRecords.ts';

export interface DraftSummary {
  draft: Draft;
  slot: Slot | undefined;
  lastAudit: Audit | undefined;
}

/** Every draft with its slot and newest audit, most recently edited first. */
export function useDraftSummaries(): DraftSummary[] {
  const drafts = useRecords('drafts');
  const slots = useRecords('slots');
  const audits = useRecords('audits');

  const slotsByDraft = useMemo(() => new Map(slots.map((slot) => [slot.draftId, slot])), [slots]);
  const auditsByDraft = useMemo(() => groupAuditsByDraft(audits), [audits]);

  return useMemo(
    () =>
      drafts
        .map((draft) => ({
          draft,
          slot: slotsByDraft.get(draft.id),
          lastAudit: auditsByDraft.get(draft.id)?.[0],
        }))
        .sort((left, right) => compareStrings(right.draft.updatedAt, left.draft.updatedAt)),
    [drafts, slotsByDraft, auditsByDraft],
  );
}
