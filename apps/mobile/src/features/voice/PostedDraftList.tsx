import { buildFullPostText } from '@creator-planner/core/drafts/postText';
import { VOICE_SAMPLE_LENGTH } from '@creator-planner/core/records/voiceSample';
import { truncateText } from '@creator-planner/core/text/storableText';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { type ReactNode, useMemo } from 'react';

import { DraftRow } from '../../components/drafts/DraftRow.tsx';
import { useDraftSummaries } from '../../data/drafts/useDraftSummaries.ts';
import { useRecords } from '../../data/useRecords.ts';
import { CardSegment, getSegmentPosition } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { SheetList } from '../../ui/Sheet.tsx';

interface PostedDraftListProps {
  onSelect: (sampleText: string) => void;
  onClose: () => void;
}

/** The posted drafts whose text is long enough for a sample, and is not one yet. */
export function PostedDraftList({ onSelect, onClose }: PostedDraftListProps): ReactNode {
  const summaries = useDraftSummaries();
  const samples = useRecords('voice');

  const options = useMemo(
    () =>
      summaries
        .filter(({ slot }) => slot?.posted)
        .map((summary) => ({
          summary,
          text: truncateText(buildFullPostText(summary.draft), VOICE_SAMPLE_LENGTH.max),
        }))
        .filter(({ text }) => text.length >= VOICE_SAMPLE_LENGTH.min)
        .filter(({ text }) => !samples.some((sample) => sample.text === text)),
    [summaries, samples],
  );

  return (
    <SheetList
      data={options}
      keyExtractor={({ summary }) => summary.draft.id}
      renderItem={({ item: { summary, text }, index }) => (
        <CardSegment {...getSegmentPosition(index, options.length)}>
          <DraftRow summary={summary} onPress={() => onSelect(text)} />
        </CardSegment>
      )}
      ListEmptyComponent={
        <EmptyState
          icon={CalendarCheck}
          title="No posts to add yet"
          message="Mark a draft as posted in the Planner and it shows up here."
          action={{ label: 'Paste one instead', onPress: onClose }}
        />
      }
    />
  );
}
