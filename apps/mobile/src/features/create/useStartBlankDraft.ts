import { useNavigation } from '@react-navigation/native';

import { useAccount } from '../../data/account/AccountContext.ts';
import { createDraft } from '../../data/drafts/draftActions.ts';
import { useDefaultPlatform } from '../../data/useDefaultPlatform.ts';

export function useStartBlankDraft(): () => void {
  const account = useAccount();
  const navigation = useNavigation();
  const platform = useDefaultPlatform();

  return () => navigation.navigate('DraftEditor', { draftId: createDraft(account, { platform }) });
}
