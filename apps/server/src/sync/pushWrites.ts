import { decodeCursor } from '@creator-planner/core/api/cursor';
import type { PushRequest, PushResponse, WriteResult } from '@creator-planner/core/api/sync';
import { COLLECTIONS } from '@creator-planner/core/records/collections';

import type { Database } from '../database/connection.ts';

import { applyWrites } from './applyWrites.ts';
import { enforceDraftInvariants } from './draftInvariants.ts';
import { assertCursorIsValid } from './epoch.ts';
import { isWrite, parseWrites } from './parseWrites.ts';
import { incrementUserVersion } from './userVersion.ts';

export async function pushWrites(
  database: Database,
  userId: string,
  request: PushRequest,
): Promise<PushResponse> {
  const items = parseWrites(request.writes);
  const writes = items.filter(isWrite);

  const results: WriteResult[] = [];
  for (const [index, item] of items.entries()) {
    if (!isWrite(item)) results[index] = item;
  }

  await database.transaction().execute(async (transaction) => {
    const { version, epoch } = await incrementUserVersion(transaction, userId);
    if (request.cursor !== undefined) {
      assertCursorIsValid(decodeCursor(request.cursor), epoch, version - 1);
    }

    const writer = { userId, version, deviceId: request.deviceId };
    for (const collection of COLLECTIONS) {
      const group = writes.filter((write) => write.collection === collection);
      for (const [write, result] of await applyWrites(transaction, writer, collection, group)) {
        results[items.indexOf(write)] = result;
      }
    }

    await enforceDraftInvariants(transaction, userId, writes);
  });

  return { results };
}
