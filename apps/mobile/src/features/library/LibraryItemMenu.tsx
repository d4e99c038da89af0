import { createBlankContent, getDraftTitle } from '@creator-planner/core/drafts/draftContent';
import { getFieldName } from '@creator-planner/core/drafts/textAddress';
import { getInsertion } from '@creator-planner/core/library/getInsertion';
import { getItemTitle } from '@creator-planner/core/library/itemExcerpt';
import type { Draft } from '@creator-planner/core/records/draft';
import type { LibraryItem } from '@creator-planner/core/records/libraryItem';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import { OPEN_DRAFT_ID } from '../../data/account/localValues.ts';
import { createDraft } from '../../data/drafts/draftActions.ts';
import { deleteLibraryItem, insertLibraryItem } from '../../data/library/libraryActions.ts';
import { useDefaultPlatform } from '../../data/useDefaultPlatform.ts';
import { useLocalValue } from '../../data/useLocalValue.ts';
import { useRecord } from '../../data/useRecords.ts';
import { useSharing } from '../../data/useSharing.ts';
import { MenuSheet } from '../../ui/MenuSheet.tsx';
import type { SheetState } from '../../ui/useSheet.ts';

interface LibraryItemMenuProps {
  state: SheetState;
  item: LibraryItem;
}

function describeInsertion(draft: Draft, item: LibraryItem): string {
  const { field } = getInsertion(draft, item);
  const fieldName = getFieldName({ field }, draft.platform).toLowerCase();
  return `${field === 'hook' ? 'Replaces' : 'Adds to'} its ${fieldName}`;
}

export function LibraryItemMenu({ state, item }: LibraryItemMenuProps): ReactNode {
  const account = useAccount();
  const navigation = useNavigation();
  const { copyText } = useSharing();
  const defaultPlatform = useDefaultPlatform();
  const openDraft = useRecord('drafts', useLocalValue(OPEN_DRAFT_ID));

  function insertIntoDraft(draftId: string): void {
    insertLibraryItem(account.store, draftId, item);
    navigation.navigate('DraftEditor', { draftId });
  }

  function startDraft(): void {
    const isForYouTube = item.kind === 'title' || item.kind === 'thumbnail';
    const platform = item.platform ?? (isForYouTube ? 'youtube' : defaultPlatform);
    const { field, text } = getInsertion(createBlankContent(platform), item);
    const draftId = createDraft(account, { platform, [field]: text });
    navigation.navigate('DraftEditor', { draftId });
  }

  return (
    <MenuSheet
      state={state}
      title={getItemTitle(item)}
      items={[
        openDraft !== undefined && {
          label: `Insert into “${getDraftTitle(openDraft)}”`,
          description: describeInsertion(openDraft, item),
          icon: TextCursorInput,
          onSelect: () => insertIntoDraft(openDraft.id),
        },
        { label: 'Start a draft from this', icon: FilePlus, onSelect: startDraft },
        { label: 'Copy', icon: Copy, onSelect: () => copyText(item.text) },
        {
          label: 'Edit',
          icon: Pencil,
          onSelect: () => navigation.navigate('LibraryItemEditor', { itemId: item.id }),
        },
        {
          label: 'Delete',
          icon: Trash,
          isDestructive: true,
          onSelect: () => deleteLibraryItem(account.store, item),
        },
      ]}
    />
  );
}
