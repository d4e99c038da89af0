import { isDraftBlank } from '@creator-planner/core/drafts/draftContent';
import { formatDate } from '@creator-planner/core/time/dateText';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { DraftRow } from '../../components/drafts/DraftRow.tsx';
import { NEW_POST_DATE } from '../../components/schedule/newPostDate.ts';
import type { ScheduleRequest } from '../../components/schedule/ScheduleSheet.tsx';
import { useAccount } from '../../data/account/AccountContext.ts';
import { useDraftSummaries } from '../../data/drafts/useDraftSummaries.ts';
import { AddButton } from '../../ui/AddButton.tsx';
import { CardSegment, getSegmentPosition } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Sheet, SheetList } from '../../ui/Sheet.tsx';
import { spacing } from '../../ui/tokens.ts';
import type { SheetController } from '../../ui/useSheet.ts';

interface DraftListProps {
  onSelectDraft: (draftId: string) => void;
  onWritePost: () => void;
}

function DraftList({ onSelectDraft, onWritePost }: DraftListProps): ReactNode {
  const summaries = useDraftSummaries().filter(({ draft }) => !isDraftBlank(draft));
  const options = [
    ...summaries.filter(({ slot }) => !slot),
    ...summaries.filter(({ slot }) => slot && !slot.posted),
  ];
  const writeAction = { label: 'Write a new post', onPress: onWritePost };

  const emptyState = (
    <EmptyState
      icon={SquarePen}
      title="No drafts to schedule"
      message="A topic is all you need to start one."
      action={writeAction}
    />
  );

  return (
    <SheetList
      data={options}
      keyExtractor={({ draft }) => draft.id}
      ListEmptyComponent={emptyState}
      ListHeaderComponent={
        options.length > 0 ? <AddButton {...writeAction} style={styles.writeButton} /> : null
      }
      renderItem={({ item, index }) => (
        <CardSegment {...getSegmentPosition(index, options.length)}>
          <DraftRow summary={item} onPress={() => onSelectDraft(item.draft.id)} />
        </CardSegment>
      )}
    />
  );
}

interface DraftPickerSheetProps {
  /** Opened with the date that the post is for. */
  state: SheetController<string>;
  /** Called after the sheet has closed. */
  onSelect: (request: ScheduleRequest) => void;
}

export function DraftPickerSheet({ state, onSelect }: DraftPickerSheetProps): ReactNode {
  const { localStore } = useAccount();
  const navigation = useNavigation();

  useFocusEffect(useCallback(() => localStore.setValue(NEW_POST_DATE, undefined), [localStore]));

  const date = state.value;
  if (date === undefined) return null;

  function openPostBuilder(): void {
    localStore.setValue(NEW_POST_DATE, date);
    navigation.navigate('PostBuilder');
  }

  return (
    <Sheet state={state} title={`Pick a draft for ${formatDate(date, 'ccc d LLL')}`} hasList>
      <DraftList
        onSelectDraft={(draftId) => state.close(() => onSelect({ draftId, date }))}
        onWritePost={() => state.close(openPostBuilder)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  writeButton: { marginBottom: spacing.md },
});
