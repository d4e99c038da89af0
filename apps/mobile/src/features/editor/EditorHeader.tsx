import { isDraftBlank } from '@creator-planner/core/drafts/draftContent';
import { buildPostText } from '@creator-planner/core/drafts/postText';
import type { Draft } from '@creator-planner/core/records/draft';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import { deleteWithUndo } from '../../data/deleteWithUndo.ts';
import { useRecord } from '../../data/useRecords.ts';
import { useSharing } from '../../data/useSharing.ts';
import { type MenuItem, MenuSheet } from '../../ui/MenuSheet.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { type SheetState, useSheet } from '../../ui/useSheet.ts';

import { SaveState } from './SaveState.tsx';

const NEEDS_TEXT = { isDisabled: true, description: 'Write something first' };

function DraftMenu({ state, draft }: { state: SheetState; draft: Draft }): ReactNode {
  const { store } = useAccount();
  const navigation = useNavigation();
  const { copyText } = useSharing();

  function createCopyItem(label: string, text: string): MenuItem {
    return { label, icon: Copy, onSelect: () => copyText(text), ...(text === '' && NEEDS_TEXT) };
  }

  function deleteAndLeave(): void {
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
          ...(isDraftBlank(draft) && NEEDS_TEXT),
        },
        { label: 'Delete draft', icon: Trash, isDestructive: true, onSelect: deleteAndLeave },
      ]}
    />
  );
}

export function EditorHeader({ draftId }: { draftId: string }): ReactNode {
  const menu = useSheet();
  // A closed menu does not subscribe to the draft, so typing does not re-render the header.
  const draft = useRecord('drafts', menu.phase === 'closed' ? null : draftId);

  return (
    <>
      <ScreenHeader
        title="Draft"
        subtitle={<SaveState draftId={draftId} />}
        action={{ icon: Ellipsis, label: 'Draft options', onPress: menu.open }}
      />
      {draft && <DraftMenu state={menu} draft={draft} />}
    </>
  );
}
