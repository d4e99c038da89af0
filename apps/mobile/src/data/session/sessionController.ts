import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../services/services.ts';
import { type Account, openAccount, type Session } from '../account/openAccount.ts';

import { type AccountStorage, deleteAccountStorage, openAccountStorage } from './accountStorage.ts';
import { copyCache, isDeletionCertain } from './orphanedCache.ts';
import { deleteStoredSession, readStoredSession, writeStoredSession } from './storedSession.ts';

export type SessionState =
  | { status: 'signedOut'; expiredEmail: string | null }
  /** The creator decides whether a cache that the server no longer has joins the new account. */
  | { status: 'orphanedCache'; completeSignIn: (options: { shouldKeepCache: boolean }) => void }
  | { status: 'signedIn'; account: Account; storage: AccountStorage };

export interface SessionController {
  state: StoreApi<SessionState>;
  signIn: (session: Session) => Promise<void>;
  /** Revokes the token, deletes this device's copy of the account and cancels its reminders. */
  signOut: () => void;
}

export function createSessionController(services: Services): SessionController {
  const state = createStore<SessionState>(() => ({ status: 'signedOut', expiredEmail: null }));

  function setState(nextState: SessionState): void {
    const previousState = state.getState();
    if (previousState.status === 'signedIn') previousState.storage.close();
    state.setState(nextState, true);
  }

  /** Keeps the cache and its pending writes for the user's next sign-in. */
  function expireSession(account: Account): void {
    const currentState = state.getState();
    if (currentState.status !== 'signedIn' || currentState.account !== account) return;

    writeStoredSession(services, { ...account, token: null });
    setState({ status: 'signedOut', expiredEmail: account.email });
  }

  function startSession(session: Session): void {
    writeStoredSession(services, session);
    const storage = openAccountStorage(services, session.userId);
    const onUnauthorized = (): void => expireSession(account);
    const account = openAccount(services, { session, storage, onUnauthorized });
    setState({ status: 'signedIn', account, storage });
  }

  async function replaceSession(previousUserId: string, session: Session): Promise<void> {
    function completeSignIn({ shouldKeepCache }: { shouldKeepCache: boolean }): void {
      if (shouldKeepCache) copyCache(services, previousUserId, session.userId);
      startSession(session);
      deleteAccountStorage(services, previousUserId);
    }

    if (await isDeletionCertain(services, previousUserId, session.token)) {
      completeSignIn({ shouldKeepCache: false });
    } else {
      setState({ status: 'orphanedCache', completeSignIn });
    }
  }

  async function signIn(session: Session): Promise<void> {
    const previousSession = readStoredSession(services);
    if (previousSession?.email === session.email && previousSession.userId !== session.userId) {
      await replaceSession(previousSession.userId, session);
    } else {
      startSession(session);
    }
  }

  function signOut(): void {
    const currentState = state.getState();
    if (currentState.status !== 'signedIn') return;

    setState({ status: 'signedOut', expiredEmail: null });
    deleteStoredSession(services, currentState.account.userId);
    // Sign-out works offline: the token's only copy is deleted, and it expires on the server.
    void Promise.allSettled([currentState.account.api.revokeSession()]);
  }

  const storedSession = readStoredSession(services);
  if (storedSession?.token) startSession({ ...storedSession, token: storedSession.token });
  else setState({ status: 'signedOut', expiredEmail: storedSession?.email ?? null });

  return { state, signIn, signOut };
}
