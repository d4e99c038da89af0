import { isOverdue } from '@creator-planner/core/planner/scheduledPosts';

import { useAccount } from '../../data/account/AccountContext.ts';
import type { LocalValue } from '../../data/account/LocalStore.ts';
import { useEnableReminders } from '../../data/reminders/useEnableReminders.ts';
import { useNow } from '../../data/useNow.ts';
import { useProfile } from '../../data/useProfile.ts';
import { useTimeFormat } from '../../data/useTimeFormat.ts';
import { showToast } from '../../ui/toast.ts';

const HAS_OFFERED_REMINDERS: LocalValue<boolean> = {
  key: 'hasOfferedReminders',
  defaultValue: false,
};

/**
 * Returns a function that confirms a draft's slot in a toast. The toast offers "Mark posted" for a
 * past slot, and reminders for the first future one.
 */
export function useScheduledToast(): (draftId: string) => void {
  const { store, localStore } = useAccount();
  const { remindersOn } = useProfile();
  const now = useNow();
  const { formatSlotTime } = useTimeFormat();
  const enableReminders = useEnableReminders();

  return function showScheduledToast(draftId) {
    const slot = store.getRecord('slots', draftId);
    if (!slot) return;

    const message = `Scheduled for ${formatSlotTime(slot)}`;
    if (slot.posted) {
      showToast({ message: `Moved to ${formatSlotTime(slot)}` });
    } else if (isOverdue(slot, now)) {
      const markPosted = (): void => store.updateRecord('slots', draftId, { posted: true });
      showToast({ message, action: { label: 'Mark posted', onPress: markPosted } });
    } else if (remindersOn || localStore.getValue(HAS_OFFERED_REMINDERS)) {
      showToast({ message });
    } else {
      localStore.setValue(HAS_OFFERED_REMINDERS, true);
      showToast({ message, action: { label: 'Remind me', onPress: () => void enableReminders() } });
    }
  };
}
