export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  timeMs: number;
  draftId: string;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows it. Returns whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** False on Android while the "Alarms & reminders" setting is off, which can delay delivery. */
  canScheduleExactly(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Replaces a scheduled notification with the same `id`. On iOS a past `timeMs` rejects. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Cancels the scheduled notifications and removes the delivered ones. */
  clearNotifications(): Promise<void>;
  /** Also reports the tap that started the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (draftId: string) => void): () => void;
}
