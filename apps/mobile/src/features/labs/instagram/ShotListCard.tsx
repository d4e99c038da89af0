import type { Shot } from '@creator-planner/core/generation/igLab';
import {
  buildShotListText,
  type InstagramPost,
} from '@creator-planner/core/generation/instagramPost';
import { formatDuration, getScriptSeconds } from '@creator-planner/core/script/scriptDuration';
import { getSectionStartOffsets } from '@creator-planner/core/script/scriptTiming';
import { formatCount } from '@creator-planner/core/text/numberText';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import {
  type FieldsCardProps,
  OutputCard,
} from '../../../components/generation/cards/OutputCard.tsx';
import { OutputRow, OutputRowEditor } from '../../../components/generation/cards/OutputRow.tsx';
import { useOutputField } from '../../../components/generation/cards/outputSource.ts';
import { Note } from '../../../ui/Note.tsx';

export function ShotListCard({
  source,
  isReel,
}: FieldsCardProps<InstagramPost> & { isReel: boolean }): ReactNode {
  const shots = useOutputField(source, 'shots');
  const startOffsets = getSectionStartOffsets(shots);
  const isWriting = source.activeField === 'shots';

  function replaceShot(index: number, shot: Shot): void {
    source.editOutput({ shots: shots.with(index, shot) });
  }

  const fields = shots.map((shot, index) => (
    <OutputRowEditor
      key={index}
      label={`Shot ${index + 1}`}
      row={{ heading: shot.visual, text: shot.text }}
      onChange={({ heading, text }) => replaceShot(index, { ...shot, visual: heading, text })}
    />
  ));

  return (
    <OutputCard
      name="Shot list"
      detail={isReel ? formatDuration(getScriptSeconds(shots)) : formatCount(shots.length, 'photo')}
      source={source}
      text={buildShotListText(shots)}
      libraryKind="framework"
      libraryTitle={source.topic}
      isWriting={isWriting}
      editor={shots.length > 0 && fields}
    >
      {shots.map(({ visual, text }, index) => (
        <OutputRow
          key={index}
          marker={isReel ? formatDuration(startOffsets[index] ?? 0) : String(index + 1)}
          heading={visual}
          text={text && `“${text}”`}
          isWriting={isWriting && index === shots.length - 1}
        />
      ))}
      {!isReel && !isWriting && (
        <Note icon={Info} text="This isn’t part of the draft. Copy or save it." />
      )}
    </OutputCard>
  );
}
