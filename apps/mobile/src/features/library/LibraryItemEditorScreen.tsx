import { LIBRARY_KIND_NAMES } from '@creator-planner/core/library/kindNames';
import { PLATFORM_NAMES, PLATFORMS } from '@creator-planner/core/platforms';
import { LIBRARY_KINDS } from '@creator-planner/core/records/libraryItem';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import Files from 'lucide-react-native/icons/files';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { useAccount } from '../../data/account/AccountContext.ts';
import { deleteLibraryItem } from '../../data/library/libraryActions.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Chip, ChipGroup } from '../../ui/Chip.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Section } from '../../ui/SectionHeader.tsx';

import { ItemTagsField } from './ItemTagsField.tsx';
import { ExcessLengthNote, ItemTextField } from './ItemTextField.tsx';
import { type ItemEditor, useItemEditor, useItemField } from './useItemEditor.ts';

function KindChips({ editor }: { editor: ItemEditor }): ReactNode {
  const selectedKind = useItemField(editor, 'kind');

  return (
    <Section title="Save as">
      <ChipGroup>
        {LIBRARY_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={LIBRARY_KIND_NAMES[kind].singular}
            isSelected={kind === selectedKind}
            onPress={() => editor.changeItem({ kind })}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

function PlatformChips({ editor }: { editor: ItemEditor }): ReactNode {
  const selectedPlatform = useItemField(editor, 'platform');

  return (
    <Section title="Platform">
      <ChipGroup>
        {[null, ...PLATFORMS].map((platform) => (
          <Chip
            key={platform}
            label={platform ? PLATFORM_NAMES[platform] : 'Any'}
            icon={platform ?? undefined}
            iconColor={platform ?? undefined}
            isSelected={platform === selectedPlatform}
            onPress={() => editor.changeItem({ platform })}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

export function LibraryItemEditorScreen({
  navigation,
  route,
}: ScreenProps<'LibraryItemEditor'>): ReactNode {
  const { store } = useAccount();
  const editor = useItemEditor(route.params?.itemId);
  const kind = useItemField(editor, 'kind');
  const isConflictCopy = useItemField(editor, 'isConflictCopy');

  const isNew = route.params === undefined;
  const isSaved = editor.status === 'saved';
  const kindName = LIBRARY_KIND_NAMES[kind].singular.toLowerCase();

  function deleteItem(): void {
    navigation.goBack();
    deleteLibraryItem(store, { id: editor.unsavedItem.id, kind });
  }

  if (editor.status === 'deleted') {
    return (
      <Screen>
        <ScreenHeader title="Library" />
        <EmptyState
          icon={BookmarkX}
          title={`This ${kindName} was deleted`}
          message="It was removed on another device."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <ExcessLengthNote editor={editor} />
      <Button label="Done" onPress={navigation.goBack} />
    </>
  );

  return (
    <Screen footer={footer}>
      <ScreenHeader
        title={`${isNew ? 'New' : 'Edit'} ${kindName}`}
        subtitle={isSaved ? 'Saved' : 'Saves as you type'}
        action={
          isSaved ? { icon: Trash, label: `Delete ${kindName}`, onPress: deleteItem } : undefined
        }
      />
      <OfflineBanner />
      {isConflictCopy && (
        <Banner
          icon={Files}
          title="Conflict copy"
          message="Two devices changed the same item. This copy keeps the words that were replaced."
          action={{ label: 'Dismiss', onPress: () => editor.changeItem({ isConflictCopy: false }) }}
        />
      )}
      <ItemTextField editor={editor} autoFocus={isNew} />
      <KindChips editor={editor} />
      <ItemTagsField editor={editor} />
      <PlatformChips editor={editor} />
    </Screen>
  );
}
