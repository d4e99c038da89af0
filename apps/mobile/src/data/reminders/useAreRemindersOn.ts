import { useLocalValue } from '../useLocalValue.ts';
import { useProfile } from '../useProfile.ts';

import { NOTIFICATION_PERMISSION } from './notificationPermission.ts';

/** Whether reminders are on for the account and permitted on this device. */
export function useAreRemindersOn(): boolean {
  const { remindersOn } = useProfile();
  const permission = useLocalValue(NOTIFICATION_PERMISSION);
  return remindersOn && permission !== 'denied';
}
