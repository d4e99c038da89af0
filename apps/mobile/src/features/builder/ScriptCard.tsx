import { buildScriptText } from '@creator-planner/core/drafts/postText';
import type { BuiltPost } from '@creator-planner/core/generation/builtPost';
import { formatDuration, getScriptSeconds } from '@creator-planner/core/script/scriptDuration';
import { getSectionStartOffsets } from '@creator-planner/core/script/scriptTiming';
import type { ReactNode } from 'react';

import { type FieldsCardProps, OutputCard } from '../../components/generation/cards/OutputCard.tsx';
import { OutputRow } from '../../components/generation/cards/OutputRow.tsx';
import { useOutputField } from '../../components/generation/cards/outputSource.ts';
import { TextField } from '../../ui/TextField.tsx';

export function ScriptCard({ source, revision }: FieldsCardProps<BuiltPost>): ReactNode {
  const script = useOutputField(source, 'script');
  const startOffsets = getSectionStartOffsets(script);
  const isWriting = source.activeField === 'script';

  const fields = script.map((section, index) => (
    <TextField
      key={index}
      label={section.label || `Section ${index + 1}`}
      value={section.text}
      onChangeText={(text) =>
        source.editOutput({ script: script.with(index, { ...section, text }) })
      }
      multiline
    />
  ));

  return (
    <OutputCard
      name="Script"
      detail={formatDuration(getScriptSeconds(script))}
      source={source}
      text={buildScriptText(script)}
      libraryKind="framework"
      libraryTitle={source.topic}
      isWriting={isWriting}
      editor={script.length > 0 && fields}
      revision={revision}
    >
      {script.map(({ label, text }, index) => (
        <OutputRow
          key={index}
          marker={formatDuration(startOffsets[index] ?? 0)}
          heading={label}
          text={text}
          isWriting={isWriting && index === script.length - 1}
        />
      ))}
    </OutputCard>
  );
}
