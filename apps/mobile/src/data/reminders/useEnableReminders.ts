import { PROFILE_ID } from '@creator-planner/core/records/profile';

import { useServices } from '../../services/ServicesContext.ts';
import { showToast } from '../../ui/toast.ts';
import { useAccount } from '../account/AccountContext.ts';

/** Returns a function that asks for permission, turns reminders on, and reports whether it could. */
export function useEnableReminders(): () => Promise<boolean> {
  const { notifications, sharing } = useServices();
  const { store } = useAccount();

  return async () => {
    if (!(await notifications.requestPermission())) {
      showToast({
        message: 'Allow notifications in system settings to get reminders.',
        action: { label: 'Settings', onPress: () => void sharing.openSystemSettings() },
      });
      return false;
    }

    store.updateRecord('profile', PROFILE_ID, { remindersOn: true });

    if (await notifications.canScheduleExactly()) {
      showToast({ message: 'We’ll remind you 30 minutes before each post.' });
    } else {
      showToast({
        message: 'Allow alarms so that reminders arrive on time.',
        action: { label: 'Allow', onPress: () => void notifications.openExactAlarmSettings() },
      });
    }
    return true;
  };
}
