import type {
  LocalNotification,
  Notifications,
} from '../../apps/mobile/src/services/notifications.ts';

/** Records notifications and never displays one. The preview and the app's tests use it. */
export class FakeNotifications implements Notifications {
  readonly scheduled = new Map<string, LocalNotification>();
  isPermissionGranted = true;
  isExactAlarmAllowed = true;
  #tapListener: ((draftId: string) => void) | undefined;
  #undeliveredDraftId: string | undefined;

  /** Simulates a tap. Before the app has subscribed, it is the tap that starts the app. */
  tapNotification(draftId: string): void {
    this.#undeliveredDraftId = this.#tapListener ? undefined : draftId;
    this.#tapListener?.(draftId);
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async canScheduleExactly(): Promise<boolean> {
    return this.isExactAlarmAllowed;
  }

  async openExactAlarmSettings(): Promise<void> {
    this.isExactAlarmAllowed = true;
  }

  async listScheduledIds(): Promise<string[]> {
    return [...this.scheduled.keys()];
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    this.scheduled.set(notification.id, notification);
  }

  async cancelNotification(id: string): Promise<void> {
    this.scheduled.delete(id);
  }

  async clearNotifications(): Promise<void> {
    this.scheduled.clear();
  }

  subscribeToTaps(listener: (draftId: string) => void): () => void {
    this.#tapListener = listener;
    if (this.#undeliveredDraftId !== undefined) this.tapNotification(this.#undeliveredDraftId);

    return () => {
      this.#tapListener = undefined;
    };
  }
}
