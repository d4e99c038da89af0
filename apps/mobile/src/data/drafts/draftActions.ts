import { createBlankContent } from '@creator-planner/core/drafts/draftContent';
import type { Draft, DraftContent } from '@creator-planner/core/records/draft';
import type { SlotTime } from '@creator-planner/core/records/slot';
import type { RecordStore } from '@creator-planner/sync/RecordStore';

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

/** Creates the draft's slot, or moves it if it has one. */
export function scheduleDraft(store: RecordStore, draftId: string, { date, time }: SlotTime): void {
  const posted = store.getRecord('slots', draftId)?.posted ?? false;
  store.saveRecord('slots', { id: draftId, draftId, date, time, posted });
}
