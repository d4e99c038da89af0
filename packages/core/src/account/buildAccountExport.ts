import { getDraftStatus, groupAuditsByDraft } from '../drafts/derivedFields.ts';
import { type Collection, COLLECTIONS, type RecordTypes } from '../records/collections.ts';

/** Incremented when a field of the export is removed or changes its meaning. */
const EXPORT_FORMAT_VERSION = 1;

interface ExportSource {
  userId: string;
  email: string;
  exportedAt: string;
  listRecords: <Name extends Collection>(collection: Name) => readonly RecordTypes[Name][];
}

/** Every record of an account as JSON, with each draft's derived `status` and `lastScore`. */
export function buildAccountExport({ listRecords, ...header }: ExportSource): string {
  const slotsByDraft = new Map(listRecords('slots').map((slot) => [slot.draftId, slot]));
  const auditsByDraft = groupAuditsByDraft(listRecords('audits'));

  const accountExport = {
    formatVersion: EXPORT_FORMAT_VERSION,
    ...header,
    ...Object.fromEntries(COLLECTIONS.map((collection) => [collection, listRecords(collection)])),
    profile: listRecords('profile')[0] ?? null,
    drafts: listRecords('drafts').map((draft) => ({
      ...draft,
      status: getDraftStatus(slotsByDraft.get(draft.id)),
      lastScore: auditsByDraft.get(draft.id)?.[0]?.creatorScore ?? null,
    })),
  };
  return JSON.stringify(accountExport, null, 2);
}
