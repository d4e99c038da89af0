import { listReminders, type Reminder } from '@creator-planner/core/planner/reminders';
import { listScheduledPosts } from '@creator-planner/core/planner/scheduledPosts';
import { getReminderInstant } from '@creator-planner/core/planner/slotTime';
import { PROFILE_ID } from '@creator-planner/core/records/profile';
import { resolveTimeZone } from '@creator-planner/core/time/timeZones';
import { DateTime } from 'luxon';

import type { Account } from '../../data/account/openAccount.ts';
import { NOTIFICATION_PERMISSION } from '../../data/reminders/notificationPermission.ts';
import type { Services } from '../../services/services.ts';

import { refreshPermission } from './refreshPermission.ts';

/** Every value whose change requires the notification to be scheduled again. */
interface ReminderRequest extends Reminder {
  timeZone: string;
  /** Android decides whether an alarm is exact when the alarm is scheduled. */
  isExact: boolean;
}

/** Applies the difference between the reminders and the notifications, whose ids are draft ids. */
export class ReminderReconciler {
  readonly #services: Services;
  readonly #account: Account;
  readonly #abortController = new AbortController();
  /**
   * By draft id, as JSON. It is not persisted, so each start schedules every reminder once: Android
   * deletes the alarms of a force-stopped app, while the library keeps listing them.
   */
  readonly #appliedRequests = new Map<string, string>();
  #queue = Promise.resolve();
  #hasQueuedRun = false;

  constructor(services: Services, account: Account) {
    this.#services = services;
    this.#account = account;
  }

  /** Runs never overlap, and the requests made during a run share the next one. */
  requestRun(): void {
    if (this.#hasQueuedRun) return;
    this.#hasQueuedRun = true;

    this.#queue = this.#queue
      .then(() => {
        this.#hasQueuedRun = false;
        return this.#reconcileNotifications();
      })
      .catch((error: unknown) => this.#logError(error));
  }

  stop(): void {
    this.#abortController.abort();
  }

  async #reconcileNotifications(): Promise<void> {
    const { notifications } = this.#services;
    const { signal } = this.#abortController;
    if (signal.aborted) return;

    await refreshPermission(this.#services, this.#account, signal);
    const isExact = await notifications.canScheduleExactly();
    const scheduledIds = await notifications.listScheduledIds();
    if (signal.aborted) return;

    const requests = this.#listRequests(isExact);
    const expectedIds = new Set(requests.map((request) => request.draftId));
    const obsoleteIds = scheduledIds.filter((id) => !expectedIds.has(id));
    const changedRequests = requests.filter(
      (request) =>
        !scheduledIds.includes(request.draftId) ||
        this.#appliedRequests.get(request.draftId) !== JSON.stringify(request),
    );

    for (const id of obsoleteIds) await notifications.cancelNotification(id);
    for (const request of changedRequests) {
      if (signal.aborted) return;
      // A failed request does not block the others, and the next run retries it.
      await this.#applyRequest(request).catch((error: unknown) => this.#logError(error));
    }
  }

  #listRequests(isExact: boolean): ReminderRequest[] {
    const { device } = this.#services;
    const { store, localStore } = this.#account;
    const profile = store.getRecord('profile', PROFILE_ID);
    const isPermitted = localStore.getValue(NOTIFICATION_PERMISSION) === 'granted';
    if (!profile?.remindersOn || !isPermitted) return [];

    const timeZone = resolveTimeZone(profile.timezone, device.getTimeZone);
    const posts = listScheduledPosts(store.listRecords('slots'), store.listRecords('drafts'));
    const reminders = listReminders(posts, {
      now: DateTime.fromMillis(device.getTimeMs(), { zone: timeZone }),
      uses24HourClock: device.uses24HourClock(),
    });
    return reminders.map((reminder) => ({ ...reminder, timeZone, isExact }));
  }

  async #applyRequest(request: ReminderRequest): Promise<void> {
    const { notifications } = this.#services;
    const { draftId, title, body, slotTime, timeZone } = request;
    const timeMs = getReminderInstant(slotTime, timeZone).toMillis();

    await notifications.scheduleNotification({ id: draftId, draftId, title, body, timeMs });
    this.#appliedRequests.set(draftId, JSON.stringify(request));

    // Sign-out may have cleared the notifications while this one was being scheduled.
    if (this.#abortController.signal.aborted) await notifications.cancelNotification(draftId);
  }

  #logError(error: unknown): void {
    this.#services.diagnostics.logError(error, 'reminders');
  }
}
