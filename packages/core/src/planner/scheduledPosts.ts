import type { DateTime } from 'luxon';

import type { Draft } from '../records/draft.ts';
import type { Slot, SlotTime } from '../records/slot.ts';

import { isInPast } from './slotTime.ts';

/** A slot joined with its draft. */
export interface ScheduledPost extends SlotTime {
  posted: boolean;
  draft: Draft;
}

/** Omits each slot whose draft is not in `drafts`. */
export function listScheduledPosts(
  slots: readonly Slot[],
  drafts: readonly Draft[],
): ScheduledPost[] {
  const draftsById = new Map<string, Draft>();
  for (const draft of drafts) draftsById.set(draft.id, draft);

  const posts: ScheduledPost[] = [];
  for (const { draftId, date, time, posted } of slots) {
    const draft = draftsById.get(draftId);
    if (draft) posts.push({ date, time, posted, draft });
  }
  return posts;
}

/** `now` must be in the profile's time zone. */
export function isOverdue(post: Omit<ScheduledPost, 'draft'>, now: DateTime): boolean {
  return !post.posted && isInPast(post, now);
}
