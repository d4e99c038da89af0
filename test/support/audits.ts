import { storeRows } from '@creator-planner/server/sync/storeRows';
import { incrementUserVersion } from '@creator-planner/server/sync/userVersion';

/** Stores audits from `buildAudit` directly, because clients cannot write them. */
export function insertAudits(database, userId, audits) {
  return database.transaction().execute(async (transaction) => {
    const { version } = await incrementUserVersion(transaction, userId);
    const rows = audits.map((record) => ({
      collection: 'audits',
      id: record.id,
      updatedAt: record.updatedAt,
      userId,
      version,
      writeVersion: version,
      deviceId: null,
      deviceTimestamps: {},
      record,
    }));
    await storeRows(transaction, userId, rows);
  });
}
