import { sql } from 'kysely';

import {
  buildDraft,
  buildIdea,
  buildLibraryItem,
  buildProfile,
  buildSlot,
  buildVoiceSample,
  buildWatchItem,
  buildWrite,
} from './builders.ts';
import { buildAuditRequest, requestGeneration } from './generationClient.ts';

/** Occurs in the free text of every record of `PRIVATE_RECORDS`. */
export const PRIVATE_WORD = 'confidential';

/** One record of each writable collection. */
export const PRIVATE_RECORDS = {
  profile: buildProfile({ niche: PRIVATE_WORD }),
  drafts: buildDraft({ id: 'private-draft', hook: `A ${PRIVATE_WORD} hook` }),
  ideas: buildIdea({ rawText: PRIVATE_WORD, stage: 'ready', draftId: 'private-draft' }),
  slots: buildSlot({ draftId: 'private-draft' }),
  library: buildLibraryItem({ text: PRIVATE_WORD }),
  watch: buildWatchItem({ keyword: PRIVATE_WORD }),
  voice: buildVoiceSample({ text: PRIVATE_WORD }),
};

export function buildReport(overrides = {}) {
  return { task: 'build', reason: 'offensive', content: PRIVATE_WORD, ...overrides };
}

/** Gives the account a row in every table that has a `user_id`. */
export async function populateAccount(server, account) {
  await account.pushWrites([
    ...Object.entries(PRIVATE_RECORDS).map(([collection, record]) =>
      buildWrite(collection, record),
    ),
    buildWrite('drafts', buildDraft(), { record: null }),
  ]);
  await requestGeneration(server, account, buildAuditRequest(PRIVATE_RECORDS.drafts));
  await account.sendRequest('POST', '/v1/reports', buildReport());
}

/** By table, the rows of the whole database that contain the account's id or address, as text. */
export async function findAccountRows(database, { uid, email }) {
  const tables = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(
    database,
  );

  const rowsByTable = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await sql`
      select table_row::text as text from ${sql.table(tablename)} as table_row order by 1
    `.execute(database);
    const texts = rows
      .map(({ text }) => text)
      .filter((text) => text.includes(uid) || text.includes(email));
    if (texts.length > 0) rowsByTable[tablename] = texts;
  }
  return rowsByTable;
}
