import type { ProposedPost } from '@creator-planner/core/planner/proposeWeek';
import { isInPast } from '@creator-planner/core/planner/slotTime';
import type { SlotTime } from '@creator-planner/core/records/slot';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SlotTimeNote } from '../../components/schedule/SlotTimeNote.tsx';
import { SlotTimePicker } from '../../components/schedule/SlotTimePicker.tsx';
import { useNow } from '../../data/useNow.ts';
import { useTimeFormat } from '../../data/useTimeFormat.ts';
import { Button } from '../../ui/Button.tsx';
import { Note } from '../../ui/Note.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { spacing } from '../../ui/tokens.ts';
import type { SheetController } from '../../ui/useSheet.ts';

import type { ProposalItem } from './useWeekProposal.ts';

interface AdjustTimeSheetProps {
  state: SheetController<ProposalItem>;
  onConfirm: (draftId: string, slotTime: SlotTime) => void;
}

function AdjustTimeForm({
  post,
  state,
  onConfirm,
}: AdjustTimeSheetProps & { post: ProposedPost }): ReactNode {
  const { formatSlotTime } = useTimeFormat();
  const [slotTime, setSlotTime] = useState(post.slotTime);
  const isPastTime = isInPast(slotTime, useNow());

  function confirmTime(): void {
    onConfirm(post.draft.id, slotTime);
    state.close();
  }

  return (
    <>
      <SlotTimePicker title="Change time" value={slotTime} onChange={setSlotTime} />
      {isPastTime ? (
        <Note icon={CircleAlert} color="danger" text="This time has passed. Pick a later one." />
      ) : (
        <SlotTimeNote slotTime={slotTime} />
      )}
      <Button
        label={`Use ${formatSlotTime(slotTime)}`}
        disabled={isPastTime}
        onPress={confirmTime}
        style={styles.confirmButton}
      />
    </>
  );
}

export function AdjustTimeSheet(props: AdjustTimeSheetProps): ReactNode {
  const post = props.state.value;
  return <Sheet state={props.state}>{post && <AdjustTimeForm {...props} post={post} />}</Sheet>;
}

const styles = StyleSheet.create({
  confirmButton: { marginTop: spacing.xs },
});
