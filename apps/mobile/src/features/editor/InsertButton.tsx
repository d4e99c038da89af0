import { getDraftTitle } from '@creator-planner/core/drafts/draftContent';
import { getFieldName } from '@creator-planner/core/drafts/textAddress';
import { isHeadlineKind } from '@creator-planner/core/library/itemExcerpt';
import type { Draft } from '@creator-planner/core/records/draft';
import type { LibraryItem } from '@creator-planner/core/records/libraryItem';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LibraryPicker } from '../../components/library/LibraryPicker.tsx';
import { useAccount } from '../../data/account/AccountContext.ts';
import { insertLibraryItem } from '../../data/library/libraryActions.ts';
import { Button } from '../../ui/Button.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { type SheetController, useSheet } from '../../ui/useSheet.ts';

interface HookReplacement {
  draft: Draft;
  item: LibraryItem;
}

function ReplaceHookSheet({ state }: { state: SheetController<HookReplacement> }): ReactNode {
  const { store } = useAccount();
  if (!state.value) return null;

  const { draft, item } = state.value;
  const fieldName = getFieldName({ field: 'hook' }, draft.platform).toLowerCase();

  return (
    <ConfirmSheet
      state={state}
      title={`Replace your ${fieldName}?`}
      message={`The one you picked takes the place of “${getDraftTitle(draft)}”`}
      confirmLabel={`Replace ${fieldName}`}
      onConfirm={() => insertLibraryItem(store, draft.id, item)}
    />
  );
}

/** Inserts a Library item into the draft. It asks before it replaces a non-empty hook. */
export function InsertButton({ draftId }: { draftId: string }): ReactNode {
  const { store } = useAccount();
  const pickerSheet = useSheet();
  const replaceSheet = useSheet<HookReplacement>();

  function selectItem(item: LibraryItem): void {
    const draft = store.getRecord('drafts', draftId);
    if (!draft) return;

    if (isHeadlineKind(item.kind) && draft.hook.trim() !== '') replaceSheet.open({ draft, item });
    else insertLibraryItem(store, draftId, item);
  }

  return (
    <>
      <Button
        label="Insert"
        aria-label="Insert from Library"
        icon={Bookmark}
        variant="plain"
        size="small"
        onPress={pickerSheet.open}
        style={styles.button}
      />
      <LibraryPicker state={pickerSheet} title="Insert from Library" onSelect={selectItem} />
      <ReplaceHookSheet state={replaceSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: 'auto', marginVertical: -13 },
});
