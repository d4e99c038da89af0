import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications } from '../services/notifications.ts';

const CHANNEL_ID = 'reminders';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Post reminders',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

// On Android 13+, `granted` reflects only the runtime permission, while `status` also reflects
// the app's notification switch in system settings.
function isGranted({ status }: ExpoNotifications.NotificationPermissionsStatus): boolean {
  return status === ExpoNotifications.PermissionStatus.GRANTED;
}

function subscribeToTaps(listener: (draftId: string) => void): () => void {
  function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
    const draftId = response?.notification.request.content.data?.draftId;
    if (typeof draftId !== 'string') return;

    // Otherwise the next subscriber would receive the same tap again.
    ExpoNotifications.clearLastNotificationResponse();
    listener(draftId);
  }

  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createNotifications(): Notifications {
  // Without a handler, a reminder that fires while the app is open is not displayed.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: async () => isGranted(await ExpoNotifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows its prompt only after a channel exists.
      await createAndroidChannel();
      return isGranted(await ExpoNotifications.requestPermissionsAsync());
    },
    canScheduleExactly: async () =>
      (await ExpoNotifications.getExactAlarmPermissionsAsync()).granted,
    async openExactAlarmSettings() {
      await ExpoNotifications.requestExactAlarmPermissionsAsync();
    },
    async listScheduledIds() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    async scheduleNotification({ id, title, body, timeMs, draftId }) {
      await createAndroidChannel();
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { draftId } },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: timeMs,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancelNotification: ExpoNotifications.cancelScheduledNotificationAsync,
    async clearNotifications() {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps,
  };
}
