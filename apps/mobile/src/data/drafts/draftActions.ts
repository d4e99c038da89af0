import { createBlankContent } from '@creator-planner/core/drafts/draftContent';
import { isInPast } from '@creator-planner/core/planner/slotTime';
import type { Draft, DraftContent } from '@creator-planner/core/records/draft';
import type { SlotTime } from '@creator-planner/core/records/slot';
import type { RecordStore } from '@creator-planner/sync/RecordStore';
import type { DateTime } from 'luxon';

import type { Account } from '../account/openAccount.ts';

type NewDraft = Pick<Draft, 'platform'> &
  Partial<DraftContent & Pick<Draft, 'sourceTrendId' | 'sourceIdeaId'>>;

/** Returns the id of the new draft. */
export function createDraft({ store, createId }: Account, fields: NewDraft): string {
  const id = createId();
  store.saveRecord('drafts', {
    ...createBlankContent(fields.platform),
    sourceTrendId: null,
    sourceIdeaId: null,
    ...fields,
    id,
    isConflictCopy: false,
  });
  return id;
}

/** Also deletes the slot and returns the idea to Structured. The server deletes the audits. */
export function deleteDraft(store: RecordStore, draftId: string): void {
  store.deleteRecord('drafts', draftId);
  store.deleteRecord('slots', draftId);

  for (const idea of store.listRecords('ideas')) {
    if (idea.draftId !== draftId) continue;
    store.updateRecord('ideas', idea.id, { stage: 'structured', draftId: null });
  }
}

/** Creates or moves the draft's slot. A posted slot stays posted only if `slotTime` is past. */
export function scheduleDraft(
  store: RecordStore,
  { draftId, slotTime, now }: { draftId: string; slotTime: SlotTime; now: DateTime },
): void {
  const { date, time } = slotTime;
  const wasPosted = store.getRecord('slots', draftId)?.posted ?? false;
  const posted = wasPosted && isInPast(slotTime, now);
  store.saveRecord('slots', { id: draftId, draftId, date, time, posted });
}
