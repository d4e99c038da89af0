import { PROFILE_ID } from '@creator-planner/core/records/profile';
import { AppState } from 'react-native';

import type { Account } from '../../data/account/openAccount.ts';
import type { Services } from '../../services/services.ts';

import { ReminderReconciler } from './ReminderReconciler.ts';

const DEBOUNCE_MS = 2_000;

/** Keeps the device's notifications equal to the reminders. Returns the function that stops it. */
export function startReminderUpdates(services: Services, account: Account): () => void {
  const { store } = account;
  const reconciler = new ReminderReconciler(services, account);
  let slots = store.listRecords('slots');
  let profile = store.getRecord('profile', PROFILE_ID);
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  function reconcileReminders(): void {
    clearTimeout(debounceTimer);
    slots = store.listRecords('slots');
    profile = store.getRecord('profile', PROFILE_ID);
    reconciler.requestRun();
  }

  // This runs on each keystroke, so other changes, such as a draft's title, are debounced.
  const unsubscribeFromStore = store.subscribe(() => {
    if (
      store.listRecords('slots') !== slots ||
      store.getRecord('profile', PROFILE_ID) !== profile
    ) {
      reconcileReminders();
    } else if (profile?.remindersOn) {
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(reconcileReminders, DEBOUNCE_MS);
    }
  });

  // Timers stop in the background, and permissions and the clock format can change there.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state !== 'inactive') reconcileReminders();
  });

  reconcileReminders();

  return () => {
    reconciler.stop();
    clearTimeout(debounceTimer);
    unsubscribeFromStore();
    appStateSubscription.remove();
  };
}
