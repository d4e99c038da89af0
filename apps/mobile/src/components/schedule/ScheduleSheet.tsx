import { describeScheduleBlocker } from '@creator-planner/core/planner/describeScheduleBlocker';
import { getInitialSlotTime } from '@creator-planner/core/planner/initialSlotTime';
import type { Draft } from '@creator-planner/core/records/draft';
import type { SlotTime } from '@creator-planner/core/records/slot';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../data/account/AccountContext.ts';
import { scheduleDraft } from '../../data/drafts/draftActions.ts';
import { useScheduledPosts } from '../../data/drafts/useScheduledPosts.ts';
import { useNow } from '../../data/useNow.ts';
import { useRecord } from '../../data/useRecords.ts';
import { useTimeFormat } from '../../data/useTimeFormat.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { Button } from '../../ui/Button.tsx';
import { Note } from '../../ui/Note.tsx';
import { Sheet, SheetHeader } from '../../ui/Sheet.tsx';
import { spacing } from '../../ui/tokens.ts';
import type { SheetController } from '../../ui/useSheet.ts';

import { SlotTimeNote } from './SlotTimeNote.tsx';
import { SlotTimePicker } from './SlotTimePicker.tsx';
import { useScheduledToast } from './useScheduledToast.ts';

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

function ScheduleForm({
  draft,
  state,
  onScheduled,
}: ScheduleSheetProps & { draft: Draft }): ReactNode {
  const { store } = useAccount();
  const { diagnostics, haptics } = useServices();
  const posts = useScheduledPosts();
  const now = useNow();
  const { formatSlotTime } = useTimeFormat();
  const showScheduledToast = useScheduledToast();

  const [slotTime, setSlotTime] = useState(() =>
    getInitialSlotTime({ draftId: draft.id, date: state.value?.date }, posts, now),
  );
  const blockerText = describeScheduleBlocker(draft);

  function confirmSchedule(): void {
    scheduleDraft(store, { draftId: draft.id, slotTime, now });
    haptics.playFeedback('success');
    diagnostics.logEvent({ name: 'post_scheduled', platform: draft.platform });

    state.close(() => {
      showScheduledToast(draft.id);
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
