import { REMINDER_LEAD_MINUTES } from '@creator-planner/core/planner/slotTime';
import { PROFILE_ID } from '@creator-planner/core/records/profile';

import { useServices } from '../../services/ServicesContext.ts';
import { showToast } from '../../ui/toast.ts';
import { useAccount } from '../account/AccountContext.ts';

import { NOTIFICATION_PERMISSION, showPermissionHint } from './notificationPermission.ts';

/** Returns a function that asks for permission, turns reminders on, and reports whether it could. */
export function useEnableReminders(): () => Promise<boolean> {
  const { notifications, sharing } = useServices();
  const { store, localStore } = useAccount();

  return async () => {
    const isGranted = await notifications.requestPermission();
    localStore.setValue(NOTIFICATION_PERMISSION, isGranted ? 'granted' : 'denied');
    if (!isGranted) {
      showPermissionHint(sharing);
      return false;
    }

    store.updateRecord('profile', PROFILE_ID, { remindersOn: true });

    if (await notifications.canScheduleExactly()) {
      showToast({ message: `We’ll remind you ${REMINDER_LEAD_MINUTES} minutes before each post.` });
    } else {
      showToast({
        message: 'Allow alarms so that reminders arrive on time.',
        action: { label: 'Allow', onPress: () => void notifications.openExactAlarmSettings() },
      });
    }
    return true;
  };
}
