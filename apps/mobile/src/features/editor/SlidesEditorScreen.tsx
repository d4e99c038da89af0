import ImageDown from 'lucide-react-native/icons/image-down';
import type { ReactNode } from 'react';

import type { ScreenProps } from '../../navigation/routes.ts';

import { HeadingAndText } from './HeadingAndText.tsx';
import { type ItemFieldsProps, ItemListEditor } from './ItemListEditor.tsx';
import { SLIDE_LIST } from './itemLists.ts';

function SlideFields({ draftId, index, shouldAutoFocus }: ItemFieldsProps): ReactNode {
  return (
    <HeadingAndText
      heading={{
        draftId,
        address: { field: 'slides', index, part: 'heading' },
        label: `Slide ${index + 1} heading`,
        placeholder: index === 0 ? 'A cover worth a swipe' : 'One idea for this slide',
        autoFocus: shouldAutoFocus,
      }}
      text={{
        draftId,
        address: { field: 'slides', index, part: 'text' },
        label: `Slide ${index + 1} text`,
        placeholder: 'Add a line or two',
      }}
    />
  );
}

export function SlidesEditorScreen({ route, navigation }: ScreenProps<'SlidesEditor'>): ReactNode {
  const { draftId, slideIndex } = route.params;

  return (
    <ItemListEditor
      // The export screen can return with another `slideIndex`, and `autoFocus` needs a mount.
      key={slideIndex}
      draftId={draftId}
      list={SLIDE_LIST}
      initialIndex={slideIndex}
      ItemFields={SlideFields}
      secondaryAction={{
        label: 'Export',
        icon: ImageDown,
        onPress: () => navigation.navigate('CarouselExport', { draftId }, { pop: true }),
      }}
    />
  );
}
