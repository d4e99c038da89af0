import { buildSlidesText } from '@creator-planner/core/drafts/postText';
import type { PostParts } from '@creator-planner/core/generation/partialPost';
import type { Slide } from '@creator-planner/core/records/draft';
import { formatCount } from '@creator-planner/core/text/numberText';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from '../../ui/TextField.tsx';

import { type FieldsCardProps, OutputCard } from './OutputCard.tsx';
import { useOutputField } from './outputSource.ts';
import { OutputRow } from './OutputText.tsx';

export function CarouselCard({ source, revision }: FieldsCardProps<PostParts>): ReactNode {
  const slides = useOutputField(source, 'slides');
  const isWriting = source.activeField === 'slides';

  function replaceSlide(index: number, slide: Slide): void {
    source.editOutput({ slides: slides.with(index, slide) });
  }

  const fields = slides.map((slide, index) => (
    <View key={index} style={styles.fields}>
      <TextField
        label={`Slide ${index + 1}`}
        aria-label={`Slide ${index + 1} heading`}
        placeholder="Heading"
        variant="rowTitle"
        value={slide.heading}
        onChangeText={(heading) => replaceSlide(index, { ...slide, heading })}
        multiline
      />
      <TextField
        label={`Slide ${index + 1} text`}
        isLabelHidden
        placeholder="Text"
        value={slide.text}
        onChangeText={(text) => replaceSlide(index, { ...slide, text })}
        multiline
      />
    </View>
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
          marker={String(index + 1)}
          {...slide}
          isWriting={isWriting && index === slides.length - 1}
        />
      ))}
    </OutputCard>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 6 },
});
