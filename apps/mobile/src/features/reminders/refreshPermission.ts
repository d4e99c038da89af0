import { PROFILE_ID } from '@creator-planner/core/records/profile';

import type { Account } from '../../data/account/openAccount.ts';
import {
  NOTIFICATION_PERMISSION,
  showPermissionHint,
} from '../../data/reminders/notificationPermission.ts';
import type { Services } from '../../services/services.ts';

/**
 * Updates `NOTIFICATION_PERMISSION`. Revoking the permission turns `remindersOn` off. If another
 * device turned it on, this one asks once, and a refusal leaves it on for that other device.
 */
export async function refreshPermission(
  { notifications, sharing }: Services,
  { store, localStore }: Account,
  signal: AbortSignal,
): Promise<void> {
  if (!store.getRecord('profile', PROFILE_ID)?.remindersOn) {
    localStore.setValue(NOTIFICATION_PERMISSION, 'unknown');
    return;
  }

  const previousPermission = localStore.getValue(NOTIFICATION_PERMISSION);
  const isGranted =
    previousPermission === 'unknown'
      ? await notifications.requestPermission()
      : await notifications.hasPermission();
  if (signal.aborted) return;

  localStore.setValue(NOTIFICATION_PERMISSION, isGranted ? 'granted' : 'denied');
  if (isGranted || previousPermission === 'denied') return;

  if (previousPermission === 'granted') {
    store.updateRecord('profile', PROFILE_ID, { remindersOn: false });
  }
  showPermissionHint(sharing);
}
