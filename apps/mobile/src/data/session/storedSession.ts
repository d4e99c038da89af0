import type { Services } from '../../services/services.ts';
import type { Session } from '../account/openAccount.ts';

import { deleteAccountStorage, openAccountStorage } from './accountStorage.ts';

/** The last session on this device. Its token is null once it has expired. */
export type StoredSession = Omit<Session, 'token'> & { token: string | null };

// The unencrypted device storage holds only the id that selects an account's encrypted storage.
const DEVICE_STORAGE_ID = 'device';
const USER_ID_KEY = 'userId';
const EMAIL_KEY = 'session/email';
const TOKEN_KEY = 'session/token';

export function readStoredSession(services: Services): StoredSession | null {
  const userId = services.storage.openStorage(DEVICE_STORAGE_ID).getString(USER_ID_KEY);
  if (userId === undefined) return null;

  const storage = openAccountStorage(services, userId);
  const email = storage.getString(EMAIL_KEY);
  return email === undefined
    ? null
    : { userId, email, token: storage.getString(TOKEN_KEY) ?? null };
}

export function writeStoredSession(
  services: Services,
  { userId, email, token }: StoredSession,
): void {
  const storage = openAccountStorage(services, userId);
  storage.set(EMAIL_KEY, email);
  if (token === null) storage.remove(TOKEN_KEY);
  else storage.set(TOKEN_KEY, token);

  services.storage.openStorage(DEVICE_STORAGE_ID).set(USER_ID_KEY, userId);
}

/** Deletes the session together with the account's cache. */
export function deleteStoredSession(services: Services, userId: string): void {
  deleteAccountStorage(services, userId);
  services.storage.openStorage(DEVICE_STORAGE_ID).remove(USER_ID_KEY);
}
