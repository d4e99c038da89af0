import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

import { buildDraft, buildSlot, buildWrite } from '../../../../test/support/builders.ts';
import { startTestServer } from '../../../../test/support/testServer.ts';

const server = await startTestServer();
afterAll(server.close);

// The pool reuses its most recent connection, so sequential queries share one.
async function countPreparedStatements() {
  const query = sql`select count(*) from pg_prepared_statements`;
  return (await query.execute(server.database)).rows[0].count;
}

async function scheduleAndDeleteDrafts(draftCount) {
  const device = await server.signIn();
  const drafts = Array.from({ length: draftCount }, () => buildDraft());
  await device.saveRecords({ drafts, slots: drafts.map(({ id }) => buildSlot({ draftId: id })) });

  const deletion = { record: null, updatedAt: '2027-01-05T00:00:00.000Z' };
  await device.pushWrites(drafts.map((draft) => buildWrite('drafts', draft, deletion)));
  await device.pullChanges();
}

test('batches of every size share their prepared statements', async () => {
  await scheduleAndDeleteDrafts(1);
  const initialCount = await countPreparedStatements();

  await scheduleAndDeleteDrafts(7);

  expect(initialCount).toBeGreaterThan(0);
  expect(await countPreparedStatements()).toBe(initialCount);
});
