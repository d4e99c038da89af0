import Files from 'lucide-react-native/icons/files';
import type { ReactNode } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import { Banner } from '../../ui/Banner.tsx';

import { useDraftValue } from './useDraftValue.ts';

export function ConflictBanner({ draftId }: { draftId: string }): ReactNode {
  const { store } = useAccount();
  const isConflictCopy = useDraftValue(draftId, (draft) => draft.isConflictCopy);
  if (!isConflictCopy) return null;

  return (
    <Banner
      icon={Files}
      title="Conflict copy"
      message="Two devices changed the same draft. This copy keeps the words that were replaced."
      action={{
        label: 'Dismiss',
        onPress: () => store.updateRecord('drafts', draftId, { isConflictCopy: false }),
      }}
    />
  );
}
