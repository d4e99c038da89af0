import { insertItem, moveItem, removeItem } from '@creator-planner/core/drafts/itemOrder';
import { capitalizeText } from '@creator-planner/core/text/capitalizeText';
import { formatCount } from '@creator-planner/core/text/numberText';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAccount } from '../../data/account/AccountContext.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { showToast } from '../../ui/toast.ts';

import { type DraftItem, isListBlank, type ItemList } from './itemLists.ts';
import { useDraftValue } from './useDraftValue.ts';

interface ItemListState {
  /** One React key per item. Items have no id, so a key follows its item through these actions. */
  itemKeys: number[];
  reorderItem: (fromIndex: number, toIndex: number) => void;
  removeItemWithUndo: (index: number) => void;
}

/** Edits the order of a draft's slides or sections. A list left without any text is emptied. */
export function useItemList(draftId: string, list: ItemList): ItemListState {
  const { field, itemName, maxCount } = list;
  const { store } = useAccount();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const itemCount = useDraftValue(draftId, (draft) => draft[field].length) ?? 0;
  const [keys, setKeys] = useState(() => Array.from({ length: maxCount }, (_, index) => index));

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const draft = store.getRecord('drafts', draftId);
        if (draft && isListBlank(draft, list)) {
          store.updateRecord('drafts', draftId, { [list.field]: [] });
        }
      }),
    [navigation, store, draftId, list],
  );

  function getItems(): readonly DraftItem[] {
    return store.getRecord('drafts', draftId)?.[field] ?? [];
  }

  function reorderItem(fromIndex: number, toIndex: number): void {
    store.updateRecord('drafts', draftId, { [field]: moveItem(getItems(), fromIndex, toIndex) });
    setKeys((currentKeys) => moveItem(currentKeys, fromIndex, toIndex));
    haptics.playFeedback('selection');
    AccessibilityInfo.announceForAccessibility(`Now ${itemName} ${toIndex + 1} of ${itemCount}`);
  }

  function restoreItem(index: number, item: DraftItem): void {
    if (getItems().length >= maxCount) {
      showToast({ message: `Not undone, because ${formatCount(maxCount, itemName)} is the most.` });
      return;
    }
    store.updateRecord('drafts', draftId, { [field]: insertItem(getItems(), index, item) });
    setKeys((currentKeys) => moveItem(currentKeys, maxCount - 1, index));
  }

  function removeItemWithUndo(index: number): void {
    const item = getItems()[index];
    if (!item) return;

    store.updateRecord('drafts', draftId, { [field]: removeItem(getItems(), index) });
    setKeys((currentKeys) => moveItem(currentKeys, index, maxCount - 1));
    showToast({
      message: `${capitalizeText(itemName)} removed`,
      action: { label: 'Undo', onPress: () => restoreItem(index, item) },
    });
  }

  return { itemKeys: keys.slice(0, itemCount), reorderItem, removeItemWithUndo };
}
