import type { Write } from '@creator-planner/core/api/sync';
import { getDraftStatus } from '@creator-planner/core/drafts/derivedFields';
import { sql } from 'kysely';

import type { Database } from '../database/connection.ts';
import { isAnyOf } from '../database/preparedStatements.ts';

import { listIds } from './recordQueries.ts';
import { incrementUserVersion } from './userVersion.ts';

/** The drafts that `writes` delete or reference. */
function listAffectedDraftIds(writes: Write[]): string[] {
  return writes.flatMap(({ collection, id, record }) => {
    if (record === null) return collection === 'drafts' ? [id] : [];
    return 'draftId' in record && record.draftId !== null ? [record.draftId] : [];
  });
}

/**
 * Deletes the slots and audits of deleted drafts, and returns their ideas to Structured. Only
 * `version` advances on those rows, so the change is pulled but never competes with an edit.
 */
async function cascadeDraftDeletes(
  transaction: Database,
  userId: string,
  candidateIds: string[],
): Promise<void> {
  const tombstones = await transaction
    .selectFrom('tombstones')
    .select('id')
    .where('userId', '=', userId)
    .where('collection', '=', 'drafts')
    .where(isAnyOf('id', candidateIds))
    .execute();
  if (tombstones.length === 0) return;

  const draftIds = listIds(tombstones);
  // A second version, because the pushing device skips changes at the version of its own push.
  const { version } = await incrementUserVersion(transaction, userId);

  for (const collection of ['slots', 'audits']) {
    await sql`
      with deleted as (
        delete from ${sql.table(collection)}
        where user_id = ${userId} and ${isAnyOf('draftId', draftIds)}
        returning user_id, id, updated_at, write_version, device_id, device_timestamps
      )
      insert into tombstones
        (user_id, id, updated_at, write_version, device_id, device_timestamps, collection, version)
      select *, ${collection}, ${version} from deleted
    `.execute(transaction);
  }

  await transaction
    .updateTable('ideas')
    .set({
      draftId: null,
      stage: sql`case stage when 'ready' then 'structured' else stage end`,
      version,
    })
    .where('userId', '=', userId)
    .where(isAnyOf('draftId', draftIds))
    .execute();
}

async function updateDraftStatuses(
  transaction: Database,
  userId: string,
  draftIds: string[],
): Promise<void> {
  const slots = await transaction
    .selectFrom('slots')
    .select(['draftId', 'posted'])
    .where('userId', '=', userId)
    .where(isAnyOf('id', draftIds))
    .execute();

  const idsByStatus = Map.groupBy(draftIds, (id) =>
    getDraftStatus(slots.find((slot) => slot.draftId === id)),
  );
  for (const [status, ids] of idsByStatus) {
    await transaction
      .updateTable('drafts')
      .set({ status })
      .where('userId', '=', userId)
      .where(isAnyOf('id', ids))
      .execute();
  }
}

/** Restores the rules that relate drafts to slots, audits and ideas after `writes` were applied. */
export async function enforceDraftInvariants(
  transaction: Database,
  userId: string,
  writes: Write[],
): Promise<void> {
  const affectedDraftIds = listAffectedDraftIds(writes);
  if (affectedDraftIds.length > 0) await cascadeDraftDeletes(transaction, userId, affectedDraftIds);

  const slotIds = listIds(writes.filter((write) => write.collection === 'slots'));
  if (slotIds.length > 0) await updateDraftStatuses(transaction, userId, slotIds);
}
