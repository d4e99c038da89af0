import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';

import { useRecord } from '../../data/useRecords.ts';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { useSheet } from '../../ui/useSheet.ts';

import { DraftMenu } from './DraftMenu.tsx';
import { SaveState } from './SaveState.tsx';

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
