import { LAST_SYNCED_AT } from '../../data/account/localValues.ts';
import type { Account } from '../../data/account/openAccount.ts';
import type { SessionController } from '../../data/session/sessionController.ts';
import { deleteStoredSession } from '../../data/session/storedSession.ts';
import type { Services } from '../../services/services.ts';

/**
 * Erases the account on the server and on this device. Rejects if the server did not confirm.
 *
 * A sync can receive its 401 before the confirmation arrives, or after the confirmation was lost.
 * The session then expires, which normally keeps the cache, so that expiry also erases it.
 */
export async function deleteAccount(
  services: Services,
  session: SessionController,
  account: Account,
): Promise<void> {
  const { userId, api, localStore, getTimestamp } = account;
  let failedAt: string | null = null;

  /** A later pull proves that the account still exists. */
  function hasSyncedSinceFailure(): boolean {
    return failedAt !== null && (localStore.getValue(LAST_SYNCED_AT) ?? '') > failedAt;
  }

  const unsubscribe = session.state.subscribe((state) => {
    unsubscribe();
    const hasExpired = state.status === 'signedOut' && state.expiredEmail !== null;
    if (!hasExpired || hasSyncedSinceFailure()) return;

    deleteStoredSession(services, userId);
    session.state.setState({ status: 'signedOut', expiredEmail: null }, true);
  });

  try {
    await api.deleteAccount();
  } catch (error) {
    failedAt = getTimestamp();
    throw error;
  }

  const state = session.state.getState();
  if (state.status === 'signedIn' && state.account === account) session.signOut();
}
