import { getDraftTitle } from '@creator-planner/core/drafts/draftContent';
import { buildFullPostText } from '@creator-planner/core/drafts/postText';
import type { Draft } from '@creator-planner/core/records/draft';
import type { Slot } from '@creator-planner/core/records/slot';
import { VOICE_SAMPLE_LENGTH, type VoiceSample } from '@creator-planner/core/records/voiceSample';
import { truncateText } from '@creator-planner/core/text/storableText';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo } from 'react';

import { type DraftSummary, useDraftSummaries } from '../../data/drafts/useDraftSummaries.ts';
import { useRecords } from '../../data/useRecords.ts';
import { useTimeFormat } from '../../data/useTimeFormat.ts';
import { CardSegment, getSegmentPosition } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { PlatformRow } from '../../ui/PlatformRow.tsx';
import { SheetList } from '../../ui/Sheet.tsx';
import { Touchable } from '../../ui/Touchable.tsx';

interface PostedDraftListProps {
  onSelect: (sampleText: string) => void;
  onClose: () => void;
}

interface SampleOption {
  draft: Draft;
  slot: Slot;
  text: string;
}

/** The posted drafts whose text is long enough for a sample, and is not one yet. */
function listSampleOptions(
  summaries: readonly DraftSummary[],
  samples: readonly VoiceSample[],
): SampleOption[] {
  return summaries.flatMap(({ draft, slot }) => {
    if (!slot?.posted) return [];

    const text = truncateText(buildFullPostText(draft), VOICE_SAMPLE_LENGTH.max);
    const isSample = samples.some((sample) => sample.text === text);
    return isSample || text.length < VOICE_SAMPLE_LENGTH.min ? [] : [{ draft, slot, text }];
  });
}

export function PostedDraftList({ onSelect, onClose }: PostedDraftListProps): ReactNode {
  const summaries = useDraftSummaries();
  const samples = useRecords('voice');
  const { formatSlotTime } = useTimeFormat();

  const options = useMemo(() => listSampleOptions(summaries, samples), [summaries, samples]);

  return (
    <SheetList
      data={options}
      keyExtractor={({ draft }) => draft.id}
      renderItem={({ item: { draft, slot, text }, index }) => (
        <CardSegment {...getSegmentPosition(index, options.length)}>
          <Touchable accessibilityHint="Adds it as a sample" onPress={() => onSelect(text)}>
            <PlatformRow
              platform={draft.platform}
              title={getDraftTitle(draft)}
              subtitle={`Posted ${formatSlotTime(slot)}`}
            >
              <Icon source={Plus} />
            </PlatformRow>
          </Touchable>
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
