import type { Idea } from '@creator-planner/core/records/idea';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { ReportSheet } from '../../components/generation/ReportSheet.tsx';
import { useAccount } from '../../data/account/AccountContext.ts';
import { deleteWithUndo } from '../../data/deleteWithUndo.ts';
import { useRecord } from '../../data/useRecords.ts';
import { MenuSheet } from '../../ui/MenuSheet.tsx';
import { type SheetState, useSheet } from '../../ui/useSheet.ts';

export function IdeaMenu({ state, idea }: { state: SheetState; idea: Idea }): ReactNode {
  const { store } = useAccount();
  const navigation = useNavigation();
  const reportSheet = useSheet();
  const { id, title, angle, outline } = idea;
  const draft = useRecord('drafts', idea.draftId);

  return (
    <>
      <MenuSheet
        state={state}
        items={[
          {
            label: 'Edit idea',
            icon: Pencil,
            onSelect: () => navigation.navigate('IdeaEditor', { ideaId: id }),
          },
          idea.isConflictCopy && {
            label: 'Keep this copy',
            description: 'Two devices changed this idea, so we saved both versions.',
            icon: Check,
            onSelect: () => store.updateRecord('ideas', id, { isConflictCopy: false }),
          },
          idea.stage !== 'raw' && {
            label: draft ? 'Report this outline and draft' : 'Report this outline',
            icon: Flag,
            onSelect: reportSheet.open,
          },
          {
            label: 'Delete idea',
            icon: Trash2,
            isDestructive: true,
            onSelect: () =>
              deleteWithUndo(store, { collection: 'ideas', ids: [id], message: 'Idea deleted' }),
          },
        ]}
      />
      <ReportSheet state={reportSheet} task="structure" output={{ title, angle, outline, draft }} />
    </>
  );
}
