import { openDatabase } from '@creator-planner/server/database/openDatabase';

import { createTemporaryDatabase, dropDatabase } from '../../dev/server/databases.ts';

/** A migrated temporary database. `close` drops it. */
export async function openTestDatabase() {
  const databaseUrl = await createTemporaryDatabase();
  const database = await openDatabase(databaseUrl);

  async function close() {
    await database.destroy();
    await dropDatabase(databaseUrl);
  }
  return { database, databaseUrl, close };
}
