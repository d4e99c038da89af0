import type { RecordInput } from '@creator-planner/sync/RecordStore';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import type { Account } from '../../data/account/openAccount.ts';
import { useStoreValue } from '../../data/useRecords.ts';
import { showToast } from '../../ui/toast.ts';

import { LIBRARY_FILTER } from './libraryFilter.ts';

type ItemFields = RecordInput<'library'>;

export interface ItemEditor {
  /** The fields to display while the item has no record. */
  unsavedItem: ItemFields;
  /** `blank` while the item has no text, and `deleted` if it was deleted outside the editor. */
  status: 'saved' | 'blank' | 'deleted';
  changeItem: (changes: Partial<ItemFields>) => void;
}

function isBlank(item: ItemFields): boolean {
  return item.text.trim() === '';
}

function createBlankItem({ localStore, createId, getTimestamp }: Account): ItemFields {
  const { kind = 'hook', tag } = localStore.getValue(LIBRARY_FILTER);
  return {
    id: createId(),
    kind,
    text: '',
    tags: tag === undefined ? [] : [tag],
    platform: null,
    isConflictCopy: false,
    createdAt: getTimestamp(),
  };
}

/**
 * Edits the item with `itemId`, or a new one. The record exists only while its text is not blank,
 * so a killed process neither loses text nor leaves an empty item.
 */
export function useItemEditor(itemId: string | undefined): ItemEditor {
  const account = useAccount();
  const { store } = account;
  const navigation = useNavigation();
  const [initialItem] = useState<ItemFields>(
    () => (itemId && store.getRecord('library', itemId)) || createBlankItem(account),
  );
  const [unsavedItem, setUnsavedItem] = useState(initialItem);

  const status = useStoreValue(() => {
    if (store.getRecord('library', initialItem.id)) return 'saved';
    return isBlank(unsavedItem) ? 'blank' : 'deleted';
  });

  useEffect(() => {
    if (status !== 'blank' || isBlank(initialItem)) return;

    return navigation.addListener('beforeRemove', () =>
      showToast({
        message: 'Empty item removed',
        action: { label: 'Undo', onPress: () => store.saveRecord('library', initialItem) },
      }),
    );
  }, [status, initialItem, navigation, store]);

  function changeItem(changes: Partial<ItemFields>): void {
    const item = { ...(store.getRecord('library', initialItem.id) ?? unsavedItem), ...changes };
    if (!isBlank(item)) return store.saveRecord('library', item);

    setUnsavedItem(item);
    store.deleteRecord('library', item.id);
  }

  return { unsavedItem, status, changeItem };
}

/** Subscribes to one field, so that a keystroke re-renders only the text input. */
export function useItemField<Field extends keyof ItemFields>(
  { unsavedItem }: ItemEditor,
  field: Field,
): ItemFields[Field] {
  return useStoreValue((store) => {
    const item: ItemFields = store.getRecord('library', unsavedItem.id) ?? unsavedItem;
    return item[field];
  });
}
