import type { ScheduledPost } from '@creator-planner/core/planner/scheduledPosts';
import { formatLongDate } from '@creator-planner/core/time/dateText';

import { useAccount } from '../../data/account/AccountContext.ts';
import { deleteWithUndo } from '../../data/deleteWithUndo.ts';
import { scheduleDraft } from '../../data/drafts/draftActions.ts';
import { useNow } from '../../data/useNow.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { showToast } from '../../ui/toast.ts';

interface PostActions {
  togglePosted: () => void;
  /** Keeps the time of day. */
  moveToDate: (date: string) => void;
  /** Deletes the slot and keeps the draft. */
  removeSlot: () => void;
}

export function usePostActions(post: ScheduledPost): PostActions {
  const { store } = useAccount();
  const { haptics } = useServices();
  const now = useNow();
  const slotId = post.draft.id;

  function undoMove(): void {
    store.updateRecord('slots', slotId, { date: post.date, posted: post.posted });
  }

  return {
    togglePosted() {
      store.updateRecord('slots', slotId, { posted: !post.posted });
      if (!post.posted) haptics.playFeedback('success');
    },
    moveToDate(date) {
      scheduleDraft(store, { draftId: post.draft.id, slotTime: { date, time: post.time }, now });
      haptics.playFeedback('success');
      showToast({
        message: `Moved to ${formatLongDate(date)}`,
        action: { label: 'Undo', onPress: undoMove },
      });
    },
    removeSlot() {
      deleteWithUndo(store, {
        collection: 'slots',
        ids: [slotId],
        message: 'Moved back to drafts',
      });
    },
  };
}
