import ImageDown from 'lucide-react-native/icons/image-down';
import { type ReactNode, useRef } from 'react';

import type { ScreenProps } from '../../navigation/routes.ts';
import type { TextInputHandle } from '../../ui/TextInput.tsx';

import { DraftInput } from './DraftInput.tsx';
import { type ItemFieldsProps, ItemListEditor } from './ItemListEditor.tsx';
import { SLIDE_LIST } from './itemLists.ts';

function SlideFields({ draftId, index, shouldAutoFocus }: ItemFieldsProps): ReactNode {
  const textRef = useRef<TextInputHandle>(null);

  return (
    <>
      <DraftInput
        draftId={draftId}
        address={{ field: 'slides', index, part: 'heading' }}
        label={`Slide ${index + 1} heading`}
        placeholder={index === 0 ? 'A cover worth a swipe' : 'One idea for this slide'}
        variant="subheading"
        autoFocus={shouldAutoFocus}
        nextInputRef={textRef}
      />
      <DraftInput
        ref={textRef}
        draftId={draftId}
        address={{ field: 'slides', index, part: 'text' }}
        label={`Slide ${index + 1} text`}
        placeholder="Add a line or two"
      />
    </>
  );
}

export function SlidesEditorScreen({ route, navigation }: ScreenProps<'SlidesEditor'>): ReactNode {
  const { draftId, slideIndex } = route.params;

  return (
    <ItemListEditor
      draftId={draftId}
      list={SLIDE_LIST}
      initialIndex={slideIndex}
      ItemFields={SlideFields}
      secondaryAction={{
        label: 'Export',
        icon: ImageDown,
        onPress: () => navigation.navigate('CarouselExport', { draftId }),
      }}
    />
  );
}
