import type { Sharing } from '../../services/services.ts';
import { showToast } from '../../ui/toast.ts';
import type { LocalValue } from '../account/LocalStore.ts';

/** The permission as last seen on this device. `remindersOn` syncs, and permission does not. */
export const NOTIFICATION_PERMISSION: LocalValue<'unknown' | 'granted' | 'denied'> = {
  key: 'notificationPermission',
  defaultValue: 'unknown',
};

export function showPermissionHint(sharing: Sharing): void {
  showToast({
    message: 'Allow notifications in system settings to get reminders.',
    action: { label: 'Settings', onPress: () => void sharing.openSystemSettings() },
  });
}
