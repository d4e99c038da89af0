import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';

import type { ScreenProps } from '../../navigation/routes.ts';
import { Divider } from '../../ui/Card.tsx';

import { HeadingAndText } from './HeadingAndText.tsx';
import { type ItemFieldsProps, ItemListEditor } from './ItemListEditor.tsx';
import { SECTION_LIST } from './itemLists.ts';
import { SectionDuration } from './SectionDuration.tsx';

function SectionFields({ draftId, index, shouldAutoFocus }: ItemFieldsProps): ReactNode {
  return (
    <>
      <HeadingAndText
        heading={{
          draftId,
          address: { field: 'script', index, part: 'label' },
          label: `Section ${index + 1} name`,
          placeholder: 'Name this part',
        }}
        text={{
          draftId,
          address: { field: 'script', index, part: 'text' },
          label: `Section ${index + 1} text`,
          placeholder: 'What do you say on camera?',
          autoFocus: shouldAutoFocus,
        }}
      />
      <Divider />
      <SectionDuration draftId={draftId} index={index} />
    </>
  );
}

export function ScriptEditorScreen({ route, navigation }: ScreenProps<'ScriptEditor'>): ReactNode {
  const { draftId, sectionIndex } = route.params;

  return (
    <ItemListEditor
      draftId={draftId}
      list={SECTION_LIST}
      initialIndex={sectionIndex}
      ItemFields={SectionFields}
      secondaryAction={{
        label: 'Teleprompter',
        icon: ScrollText,
        onPress: () => navigation.navigate('Teleprompter', { draftId }),
      }}
    />
  );
}
