import { formatCount } from '@creator-planner/core/text/numberText';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { type ComponentType, type ReactNode, useState } from 'react';

import { MissingDraftScreen } from '../../components/drafts/MissingDraftScreen.tsx';
import { useAccount } from '../../data/account/AccountContext.ts';
import { useSharing } from '../../data/useSharing.ts';
import { AddButton } from '../../ui/AddButton.tsx';
import type { LabelledAction } from '../../ui/Banner.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import type { IconSource } from '../../ui/Icon.tsx';
import { Note } from '../../ui/Note.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';

import { ItemCard } from './ItemCard.tsx';
import { appendBlankItem, isListBlank, type ItemList } from './itemLists.ts';
import { SaveState } from './SaveState.tsx';
import { useDraftValue } from './useDraftValue.ts';
import { useItemList } from './useItemList.ts';
import { useUpdateDraft } from './useUpdateDraft.ts';

export interface ItemFieldsProps {
  draftId: string;
  index: number;
  shouldAutoFocus: boolean;
}

interface ItemListEditorProps {
  draftId: string;
  list: ItemList;
  /** The item that has the focus when the screen opens. */
  initialIndex: number | undefined;
  ItemFields: ComponentType<ItemFieldsProps>;
  /** Offered beside Done once the list has text. */
  secondaryAction: LabelledAction & { icon: IconSource };
}

/** The screen in which slides or script sections are added, edited, reordered and removed. */
export function ItemListEditor({
  draftId,
  list,
  initialIndex,
  ItemFields,
  secondaryAction,
}: ItemListEditorProps): ReactNode {
  const { store } = useAccount();
  const navigation = useNavigation();
  const { copyText } = useSharing();
  const updateDraft = useUpdateDraft(draftId);
  const hasText = useDraftValue(draftId, (draft) => !isListBlank(draft, list));
  const { itemKeys, reorderItem, removeItemWithUndo } = useItemList(draftId, list);
  const [autoFocusIndex, setAutoFocusIndex] = useState(initialIndex);

  if (hasText === undefined) return <MissingDraftScreen />;

  function addItem(): void {
    setAutoFocusIndex(itemKeys.length);
    updateDraft((draft) => appendBlankItem(draft, list));
  }

  function removeItem(index: number): void {
    // Otherwise an item restored by Undo could take the focus.
    setAutoFocusIndex(undefined);
    removeItemWithUndo(index);
  }

  function copyList(): void {
    const draft = store.getRecord('drafts', draftId);
    if (draft) copyText(list.buildText(draft));
  }

  const copyAction = { icon: Copy, label: `Copy ${list.title.toLowerCase()}`, onPress: copyList };
  const footer = (
    <ButtonRow>
      {hasText && <Button {...secondaryAction} variant="secondary" shouldGrow />}
      <Button label="Done" shouldGrow onPress={navigation.goBack} />
    </ButtonRow>
  );

  return (
    <Screen footer={footer}>
      <ScreenHeader
        title={list.title}
        subtitle={<SaveState draftId={draftId} />}
        action={hasText ? copyAction : undefined}
      />

      {itemKeys.map((key, index) => (
        <ItemCard
          key={key}
          itemName={list.itemName}
          index={index}
          itemCount={itemKeys.length}
          onMove={(toIndex) => reorderItem(index, toIndex)}
          onRemove={() => removeItem(index)}
        >
          <ItemFields draftId={draftId} index={index} shouldAutoFocus={index === autoFocusIndex} />
        </ItemCard>
      ))}

      {itemKeys.length < list.maxCount ? (
        <AddButton label={`Add a ${list.itemName}`} onPress={addItem} />
      ) : (
        <Note text={`${formatCount(list.maxCount, list.itemName)} is the most a draft can hold.`} />
      )}
    </Screen>
  );
}
