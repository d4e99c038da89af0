import { listDraftTexts } from '@creator-planner/core/drafts/draftContent';
import { MAX_FIELD_LENGTH } from '@creator-planner/core/text/storableText';

import { useAccount } from '../../data/account/AccountContext.ts';
import { useIsOnline } from '../../data/useIsOnline.ts';

import { useDraftValue } from './useDraftValue.ts';

/**
 * The header's subtitle. An edit that is pending while online counts as saved: it is stored on the
 * device and pushed within a second, and the text would otherwise flicker with each keystroke.
 */
export function SaveState({ draftId }: { draftId: string }): string | undefined {
  const { table } = useAccount();
  const isOnline = useIsOnline();

  return useDraftValue(draftId, (draft) => {
    const status = table.getEntry({ collection: 'drafts', id: draftId })?.status;
    const isTooLong = listDraftTexts(draft).some((text) => text.length > MAX_FIELD_LENGTH);

    if (status === 'refused' || isTooLong) return 'Couldn’t sync';
    return status === 'pending' && !isOnline ? 'Saved on this phone only' : 'Saved';
  });
}
