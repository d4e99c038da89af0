import { getInitialSlotTime } from '@creator-planner/core/planner/initialSlotTime';
import { isInPast } from '@creator-planner/core/planner/slotTime';
import type { Draft } from '@creator-planner/core/records/draft';
import type { SlotTime } from '@creator-planner/core/records/slot';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../data/account/AccountContext.ts';
import type { LocalValue } from '../../data/account/LocalStore.ts';
import { scheduleDraft } from '../../data/drafts/draftActions.ts';
import { useScheduledPosts } from '../../data/drafts/useScheduledPosts.ts';
import { useEnableReminders } from '../../data/reminders/useEnableReminders.ts';
import { useNow } from '../../data/useNow.ts';
import { useProfile } from '../../data/useProfile.ts';
import { useRecord } from '../../data/useRecords.ts';
import { useTimeFormat } from '../../data/useTimeFormat.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { Button } from '../../ui/Button.tsx';
import { Note } from '../../ui/Note.tsx';
import { Sheet, SheetHeader } from '../../ui/Sheet.tsx';
import { showToast } from '../../ui/toast.ts';
import { spacing } from '../../ui/tokens.ts';
import type { SheetController } from '../../ui/useSheet.ts';

import { describeScheduleBlocker } from './describeScheduleBlocker.ts';
import { SlotTimeNote } from './SlotTimeNote.tsx';
import { SlotTimePicker } from './SlotTimePicker.tsx';

export interface ScheduleRequest {
  draftId: string;
  /** The day to preselect. The default is the draft's slot, unless overdue, or the next free day. */
  date?: string;
}

interface ScheduleSheetProps {
  state: SheetController<ScheduleRequest>;
  /** Called after the sheet has closed. */
  onScheduled?: (slotTime: SlotTime) => void;
}

const HAS_OFFERED_REMINDERS: LocalValue<boolean> = {
  key: 'hasOfferedReminders',
  defaultValue: false,
};

function ScheduleForm({
  draft,
  state,
  onScheduled,
}: ScheduleSheetProps & { draft: Draft }): ReactNode {
  const { store, localStore } = useAccount();
  const { diagnostics, haptics } = useServices();
  const { remindersOn } = useProfile();
  const posts = useScheduledPosts();
  const now = useNow();
  const { formatSlotTime } = useTimeFormat();
  const enableReminders = useEnableReminders();

  const [slotTime, setSlotTime] = useState(() =>
    getInitialSlotTime({ draftId: draft.id, date: state.value?.date }, posts, now),
  );
  const blockerText = describeScheduleBlocker(draft);

  function showConfirmation(): void {
    const message = `Scheduled for ${formatSlotTime(slotTime)}`;
    if (remindersOn || isInPast(slotTime, now) || localStore.getValue(HAS_OFFERED_REMINDERS)) {
      showToast({ message });
      return;
    }

    localStore.setValue(HAS_OFFERED_REMINDERS, true);
    showToast({ message, action: { label: 'Remind me', onPress: () => void enableReminders() } });
  }

  function confirmSchedule(): void {
    scheduleDraft(store, draft.id, slotTime);
    haptics.playFeedback('success');
    diagnostics.logEvent({ name: 'post_scheduled', platform: draft.platform });

    state.close(() => {
      showConfirmation();
      onScheduled?.(slotTime);
    });
  }

  return (
    <>
      <SlotTimePicker title="Schedule" value={slotTime} onChange={setSlotTime} />
      {blockerText ? (
        <Note icon={CircleAlert} color="danger" text={blockerText} />
      ) : (
        <SlotTimeNote slotTime={slotTime} />
      )}
      <Button
        label={`Schedule for ${formatSlotTime(slotTime)}`}
        disabled={blockerText !== null}
        onPress={confirmSchedule}
        style={styles.confirmButton}
      />
    </>
  );
}

/** Open it with `useSheet<ScheduleRequest>().open({ draftId })`. */
export function ScheduleSheet(props: ScheduleSheetProps): ReactNode {
  const { phase, value } = props.state;
  // A closed sheet does not subscribe to the draft, so typing does not re-render it.
  const draft = useRecord('drafts', phase === 'closed' ? null : value?.draftId);

  return (
    <Sheet state={props.state}>
      {draft ? (
        <ScheduleForm {...props} draft={draft} />
      ) : (
        <SheetHeader title="This draft was deleted" />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  confirmButton: { marginTop: spacing.xs },
});
