import { useState } from 'react';

import { showToast } from '../../ui/toast.ts';
import { useAccount } from '../account/AccountContext.ts';

import { refreshTrendFeed } from './trendFeed.ts';

/** Returns the pull-to-refresh props of a list of trends. */
export function useFeedRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const account = useAccount();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshFeed(): Promise<void> {
    setIsRefreshing(true);
    try {
      await account.syncClient.synchronize();
      await refreshTrendFeed(account);
    } catch {
      showToast({ message: 'Couldn’t refresh. Check your connection.', isError: true });
    }
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing, onRefresh: () => void refreshFeed() };
}
