import { rewindCursor } from '@creator-planner/core/api/cursor';
import { hasErrorCode } from '@creator-planner/core/api/errors';
import { ApiClient } from '@creator-planner/sync/api/ApiClient';
import { CURSOR_KEY } from '@creator-planner/sync/storage/storageKeys';

import type { Services } from '../../services/services.ts';

import { openAccountStorage } from './accountStorage.ts';

/**
 * A cache is orphaned when its address signs in under a new user id. If the database still has the
 * cache's epoch, the old account was deleted. Otherwise a restore from backup may have lost it.
 */
export async function isDeletionCertain(
  services: Services,
  previousUserId: string,
  token: string,
): Promise<boolean> {
  const cursor = openAccountStorage(services, previousUserId).getString(CURSOR_KEY);
  if (cursor === undefined) return false;

  const api = new ApiClient({ baseUrl: services.apiUrl, fetch: services.network.fetch, token });
  try {
    await api.pullChanges(rewindCursor(cursor));
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'epoch_mismatch')) return false;
    throw error;
  }
}

/** The copied cursor has an old epoch, so the next sync pushes every copied record. */
export function copyCache(services: Services, sourceUserId: string, targetUserId: string): void {
  const source = openAccountStorage(services, sourceUserId);
  const target = openAccountStorage(services, targetUserId);
  for (const key of source.getAllKeys()) target.set(key, source.getString(key) ?? '');
}
