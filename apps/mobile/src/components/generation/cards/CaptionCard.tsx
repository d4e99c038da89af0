import { MAX_POST_LENGTHS } from '@creator-planner/core/drafts/postLength';
import { appendParagraph } from '@creator-planner/core/drafts/postText';
import type { PostParts } from '@creator-planner/core/generation/partialPost';
import type { ReactNode } from 'react';

import { LengthCounter } from '../../../ui/LengthCounter.tsx';
import { TextField } from '../../../ui/TextField.tsx';

import { type FieldsCardProps, OutputCard } from './OutputCard.tsx';
import { useOutputField } from './outputSource.ts';
import { OutputText } from './OutputText.tsx';

export function CaptionCard({ source, revision }: FieldsCardProps<PostParts>): ReactNode {
  const caption = useOutputField(source, 'caption');
  const cta = useOutputField(source, 'cta');
  const text = appendParagraph(caption, cta);
  const maxLength = MAX_POST_LENGTHS[source.platform];
  const isWriting = source.activeField === 'caption' || source.activeField === 'cta';

  const editor = (
    <>
      <TextField
        label="Your caption"
        isLabelHidden
        value={caption}
        onChangeText={(value) => source.editOutput({ caption: value })}
        multiline
        autoFocus
      />
      <TextField
        label="Call to action"
        value={cta}
        onChangeText={(value) => source.editOutput({ cta: value })}
        multiline
      />
      {text.length > maxLength && <LengthCounter length={text.length} maxLength={maxLength} />}
    </>
  );

  return (
    <OutputCard
      name="Caption"
      source={source}
      text={text}
      libraryKind="framework"
      isWriting={isWriting}
      editor={editor}
      revision={revision}
    >
      <OutputText text={text} isWriting={isWriting} />
    </OutputCard>
  );
}
