import { useServices } from '../../services/ServicesContext.ts';
import { useAccount } from '../account/AccountContext.ts';
import { useStoreValue } from '../useRecords.ts';

import { removeWatchItems, watchTrend } from './watchActions.ts';

export function useTrendWatch(trendId: string): { isWatched: boolean; toggleWatch: () => void } {
  const account = useAccount();
  const { haptics } = useServices();
  const item = useStoreValue((store) =>
    store.listRecords('watch').find((candidate) => candidate.trendId === trendId),
  );

  function toggleWatch(): void {
    haptics.playFeedback('selection');
    if (item) removeWatchItems(account, [item.id]);
    else watchTrend(account, trendId);
  }

  return { isWatched: item !== undefined, toggleWatch };
}
