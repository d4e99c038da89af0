import type { Services } from '../../services/services.ts';
import type { Session } from '../account/openAccount.ts';

import { deleteAccountStorage, openAccountStorage, openDeviceStorage } from './accountStorage.ts';

/** The last session on this device. Its token is null once it has expired. */
export type StoredSession = Omit<Session, 'token'> & { token: string | null };

const USER_ID_KEY = 'userId';
const EMAIL_KEY = 'session/email';
const TOKEN_KEY = 'session/token';

export function readStoredSession(services: Services): StoredSession | null {
  const userId = openDeviceStorage(services).getString(USER_ID_KEY);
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

  openDeviceStorage(services).set(USER_ID_KEY, userId);
}

/** Deletes the session together with the account's cache, exported files and reminders. */
export function deleteStoredSession(services: Services, userId: string): void {
  deleteAccountStorage(services, userId);
  openDeviceStorage(services).remove(USER_ID_KEY);
  void Promise.allSettled([
    services.notifications.clearNotifications(),
    services.sharing.deleteSharedFiles(),
  ]);
}
