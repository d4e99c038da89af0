import { isDraftBlank } from '@creator-planner/core/drafts/draftContent';
import { buildPostText } from '@creator-planner/core/drafts/postText';
import type { Draft } from '@creator-planner/core/records/draft';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import { deleteWithUndo } from '../../data/deleteWithUndo.ts';
import { useSharing } from '../../data/useSharing.ts';
import { type MenuItem, MenuSheet } from '../../ui/MenuSheet.tsx';
import { type SheetState } from '../../ui/useSheet.ts';

const DISABLED_ITEM_PROPS = { isDisabled: true, description: 'Write something first' };

export function DraftMenu({ state, draft }: { state: SheetState; draft: Draft }): ReactNode {
  const { store } = useAccount();
  const navigation = useNavigation();
  const { copyText } = useSharing();

  function createCopyItem(label: string, text: string): MenuItem {
    return {
      label,
      icon: Copy,
      onSelect: () => copyText(text),
      ...(text === '' && DISABLED_ITEM_PROPS),
    };
  }

  function deleteDraftAndGoBack(): void {
    navigation.goBack();
    deleteWithUndo(store, { collection: 'drafts', ids: [draft.id], message: 'Draft deleted' });
  }

  const { title, text } = buildPostText(draft);

  return (
    <MenuSheet
      state={state}
      items={[
        title !== null && createCopyItem('Copy title', title),
        createCopyItem(title === null ? 'Copy post' : 'Copy description', text),
        {
          label: 'Adapt for another platform',
          icon: Repeat2,
          onSelect: () => navigation.navigate('AdaptDraft', { draftId: draft.id }),
          ...(isDraftBlank(draft) && DISABLED_ITEM_PROPS),
        },
        { label: 'Delete draft', icon: Trash, isDestructive: true, onSelect: deleteDraftAndGoBack },
      ]}
    />
  );
}
