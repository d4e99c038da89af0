import { createTemporaryDatabase, dropDatabase } from '../../dev/server/databases.ts';

/** Global setup of each test runner: an unusable database gives one line, not a failure per test. */
export default async function checkDatabase() {
  try {
    await dropDatabase(await createTemporaryDatabase());
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
