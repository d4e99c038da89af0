import { randomUUID } from 'node:crypto';

import { ApiError } from '@creator-planner/core/api/errors';
import type { AuditOutput } from '@creator-planner/core/api/generation';
import {
  findTooShortField,
  MIN_AUDIT_LENGTHS,
} from '@creator-planner/core/audit/auditRequirements';
import type { Audit } from '@creator-planner/core/records/audit';
import { MAX_RECORD_COUNTS } from '@creator-planner/core/records/collections';
import type { DraftContent } from '@creator-planner/core/records/draft';
import { sql } from 'kysely';

import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { countRows } from '../../sync/recordQueries.ts';
import { storeRows } from '../../sync/storeRows.ts';
import { incrementUserVersion } from '../../sync/userVersion.ts';

function createMissingDraftError(): ApiError {
  return new ApiError({ code: 'not_found', message: 'draftId does not identify a draft' });
}

async function assertAuditCapacity(database: Database, userId: string): Promise<void> {
  const { recordCount } = await countRows(database, userId, 'audits');
  if (recordCount < MAX_RECORD_COUNTS.audits) return;

  const message = `collection audits is limited to ${MAX_RECORD_COUNTS.audits} records`;
  throw new ApiError({ code: 'too_large', message });
}

/** Returns the content of the creator's draft, and throws if it cannot be audited. */
export async function selectAuditableDraft(
  database: Database,
  userId: string,
  draftId: string,
): Promise<DraftContent> {
  const content = await database
    .selectFrom('drafts')
    .select(['platform', 'hook', 'body', 'slides', 'script', 'cta'])
    .where('userId', '=', userId)
    .where('id', '=', draftId)
    .executeTakeFirstOrThrow(createMissingDraftError);

  const field = findTooShortField(content);
  if (field) {
    const message = `draft ${field} must have at least ${MIN_AUDIT_LENGTHS[field]} characters`;
    throw new ApiError({ code: 'invalid_request', message });
  }

  await assertAuditCapacity(database, userId);
  return content;
}

/** Stores an audit and its draft's `lastScore`. Throws if the draft or the account is gone. */
export function storeAudit(
  { database, getNow }: ServerContext,
  userId: string,
  fields: Omit<Audit, 'id' | 'createdAt' | 'updatedAt'>,
): Promise<AuditOutput> {
  return database.transaction().execute(async (transaction) => {
    const { version } = await incrementUserVersion(transaction, userId);
    await assertAuditCapacity(transaction, userId);

    await transaction
      .updateTable('drafts')
      .set({ lastScore: fields.creatorScore })
      .where('userId', '=', userId)
      .where('id', '=', fields.draftId)
      .returning('id')
      .executeTakeFirstOrThrow(createMissingDraftError);

    // The app takes `lastScore` from the latest `createdAt`, and server clocks can differ.
    const nextTimestamp = sql`max(created_at) + interval '1 millisecond'`;
    const { createdAt } = await transaction
      .selectFrom('audits')
      .select(sql<string>`greatest(${nextTimestamp}, ${getNow().toISO()})`.as('createdAt'))
      .where('userId', '=', userId)
      .where('draftId', '=', fields.draftId)
      .executeTakeFirstOrThrow();

    const audit: Audit = { ...fields, id: randomUUID(), createdAt, updatedAt: createdAt };
    await storeRows(transaction, userId, [
      {
        collection: 'audits',
        userId,
        id: audit.id,
        updatedAt: audit.updatedAt,
        version,
        writeVersion: version,
        deviceId: null,
        deviceTimestamps: {},
        record: audit,
      },
    ]);
    return { ...audit, version };
  });
}
