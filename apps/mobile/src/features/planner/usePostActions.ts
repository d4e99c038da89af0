import type { ScheduledPost } from '@creator-planner/core/planner/scheduledPosts';
import { formatLongDate } from '@creator-planner/core/time/dateText';

import { useAccount } from '../../data/account/AccountContext.ts';
import { deleteWithUndo } from '../../data/deleteWithUndo.ts';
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
  const slotId = post.draft.id;

  function setDate(date: string): void {
    store.updateRecord('slots', slotId, { date });
  }

  return {
    togglePosted() {
      store.updateRecord('slots', slotId, { posted: !post.posted });
      if (!post.posted) haptics.playFeedback('success');
    },
    moveToDate(date) {
      setDate(date);
      haptics.playFeedback('success');
      showToast({
        message: `Moved to ${formatLongDate(date)}`,
        action: { label: 'Undo', onPress: () => setDate(post.date) },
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
