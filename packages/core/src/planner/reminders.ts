import type { DateTime } from 'luxon';

import { getDraftTitle } from '../drafts/draftContent.ts';
import { PLATFORM_NAMES } from '../platforms.ts';
import type { SlotTime } from '../records/slot.ts';
import { formatClockTime } from '../time/dateText.ts';

import type { ScheduledPost } from './scheduledPosts.ts';
import { compareSlotTimes, getSlotTime, REMINDER_LEAD_MINUTES } from './slotTime.ts';

/** iOS keeps at most 64 pending notifications for an app. */
const MAX_REMINDER_COUNT = 60;

export interface Reminder {
  draftId: string;
  title: string;
  body: string;
  /** The time of the post. `getReminderInstant` converts it to the time of the notification. */
  slotTime: SlotTime;
}

/** The nearest future reminders, earliest first. `now` must be in the profile's time zone. */
export function listReminders(
  posts: readonly ScheduledPost[],
  { now, uses24HourClock }: { now: DateTime; uses24HourClock: boolean },
): Reminder[] {
  const cutoff = getSlotTime(now.plus({ minutes: REMINDER_LEAD_MINUTES }));

  return posts
    .filter((post) => !post.posted && compareSlotTimes(post, cutoff) > 0)
    .sort(compareSlotTimes)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ draft, date, time }) => ({
      draftId: draft.id,
      // Android can deliver late, so the text has the clock time and not "in 30 minutes".
      title: `Post on ${PLATFORM_NAMES[draft.platform]} at ${formatClockTime(time, uses24HourClock)}`,
      body: getDraftTitle(draft),
      slotTime: { date, time },
    }));
}
