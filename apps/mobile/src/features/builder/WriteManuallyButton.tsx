import { isDraftBlank } from '@creator-planner/core/drafts/draftContent';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import { createDraft } from '../../data/drafts/draftActions.ts';
import { Button } from '../../ui/Button.tsx';

import { BUILDER } from './builderState.ts';
import type { BuilderOptions } from './useBuilderOptions.ts';

/** Opens a draft whose hook is the topic. It needs no connection and no generation. */
export function WriteManuallyButton({ platform, trend }: BuilderOptions): ReactNode {
  const account = useAccount();
  const navigation = useNavigation();

  function openDraft(): void {
    const hook = account.localStore.getValue(BUILDER.topic).trim();
    const sourceTrendId = trend?.id ?? null;

    const identicalDraft = account.store
      .listRecords('drafts')
      .filter((draft) => draft.platform === platform && draft.sourceTrendId === sourceTrendId)
      .find((draft) => draft.hook === hook && isDraftBlank({ ...draft, hook: '' }));
    const draftId = identicalDraft?.id ?? createDraft(account, { platform, hook, sourceTrendId });
    navigation.navigate('DraftEditor', { draftId });
  }

  return <Button label="Write it myself" variant="secondary" onPress={openDraft} />;
}
