import { SyncScheduler } from '@creator-planner/sync/SyncScheduler';
import { AppState } from 'react-native';

import type { Services } from '../../services/services.ts';
import { isTrendFeedStale, refreshTrendFeed } from '../trends/trendFeed.ts';

import { announceConflictCopies } from './announceConflictCopies.ts';
import { CLOCK_TIME_MS, CONNECTION } from './localValues.ts';
import type { Account } from './openAccount.ts';

const CLOCK_INTERVAL_MS = 30_000;

/** Keeps the records, the trend feed and the clock current. Returns the function that stops it. */
export function startBackgroundTasks(services: Services, account: Account): () => void {
  const { localStore, syncClient, table } = account;
  let shouldRefreshFeed = true;

  const scheduler = new SyncScheduler(async () => {
    // The server builds the feed from the stored profile and watchlist, so those are pushed first.
    await syncClient.synchronize();
    if (shouldRefreshFeed || isTrendFeedStale(account)) await refreshTrendFeed(account);
    shouldRefreshFeed = false;
  });

  function updateClock(): void {
    localStore.setValue(CLOCK_TIME_MS, services.device.getTimeMs());
  }
  const clockTimer = setInterval(updateClock, CLOCK_INTERVAL_MS);

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'inactive') return;
    if (state === 'active') {
      updateClock();
      shouldRefreshFeed = true;
    }
    scheduler.runNow();
  });

  const unsubscribeFunctions = [
    announceConflictCopies(account),
    table.subscribe((entries) => {
      if (entries.some((entry) => entry.status === 'pending')) scheduler.runSoon();
    }),
    services.network.subscribe((hasNetwork) => {
      const isReconnect = hasNetwork && !localStore.getValue(CONNECTION).hasNetwork;
      localStore.updateValue(CONNECTION, { hasNetwork });
      if (isReconnect) scheduler.runNow();
    }),
    // After any failed request, the scheduler's retries detect when the server is back.
    localStore.subscribe(() => {
      if (!localStore.getValue(CONNECTION).isServerReachable) scheduler.runSoon();
    }),
  ];
  scheduler.runNow();

  return () => {
    scheduler.stop();
    clearInterval(clockTimer);
    appStateSubscription.remove();
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
