import { buildSlidesText } from '@creator-planner/core/drafts/postText';
import type { PostParts } from '@creator-planner/core/generation/partialPost';
import { formatCount } from '@creator-planner/core/text/numberText';
import type { ReactNode } from 'react';

import { type FieldsCardProps, OutputCard } from './OutputCard.tsx';
import { OutputRow, OutputRowEditor } from './OutputRow.tsx';
import { useOutputField } from './outputSource.ts';

export function CarouselCard({ source, revision }: FieldsCardProps<PostParts>): ReactNode {
  const slides = useOutputField(source, 'slides');
  const isWriting = source.activeField === 'slides';

  const fields = slides.map((slide, index) => (
    <OutputRowEditor
      key={index}
      label={`Slide ${index + 1}`}
      row={slide}
      onChange={(editedSlide) => source.editOutput({ slides: slides.with(index, editedSlide) })}
    />
  ));

  return (
    <OutputCard
      name="Carousel"
      detail={formatCount(slides.length, 'slide')}
      source={source}
      text={buildSlidesText(slides)}
      libraryKind="framework"
      isWriting={isWriting}
      editor={slides.length > 0 && fields}
      revision={revision}
    >
      {slides.map((slide, index) => (
        <OutputRow
          key={index}
          marker={`${index + 1}/${slides.length}`}
          {...slide}
          isWriting={isWriting && index === slides.length - 1}
        />
      ))}
    </OutputCard>
  );
}
