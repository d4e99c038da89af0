import type { DateTime } from 'luxon';

import type { SlotTime } from '../records/slot.ts';

import { isOverdue, type ScheduledPost } from './scheduledPosts.ts';
import { filterFreeTimes, getUsualTimes, suggestSlotTime } from './usualTimes.ts';

/** The date and time to preselect when a draft is scheduled, optionally on a given `date`. */
export function getInitialSlotTime(
  { draftId, date }: { draftId: string; date?: string },
  posts: readonly ScheduledPost[],
  now: DateTime,
): SlotTime {
  const currentPost = posts.find((post) => post.draft.id === draftId);
  const otherPosts = posts.filter((post) => post !== currentPost);
  const preferred =
    currentPost && !isOverdue(currentPost, now) ? currentPost : suggestSlotTime(posts, now);
  if (date === undefined) return { date: preferred.date, time: preferred.time };

  const times = [preferred.time, ...getUsualTimes(posts)];
  const [time = preferred.time] = filterFreeTimes(times, { date, slots: otherPosts, now });
  return { date, time };
}
