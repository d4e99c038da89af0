import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import { useSessionController } from '../../data/session/SessionContext.ts';
import { useIsOnline } from '../../data/useIsOnline.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { FeedSkeleton } from '../../ui/FeedSkeleton.tsx';
import { TabScreen } from '../../ui/TabScreen.tsx';
import { showToast } from '../../ui/toast.ts';

/** Displayed between sign-in and the first pull on this device, when there is no cache to show. */
export function FirstSyncScreen(): ReactNode {
  const { email, syncClient } = useAccount();
  const { signOut } = useSessionController();
  const isOnline = useIsOnline();

  function retrySync(): void {
    syncClient
      .synchronize()
      .catch(() => showToast({ message: 'Still no connection', isError: true }));
  }

  return (
    <TabScreen title="Welcome" subtitle={email}>
      {isOnline ? (
        <FeedSkeleton />
      ) : (
        <EmptyState
          icon={CloudOff}
          title="Couldn’t load your account"
          message="This phone needs a connection once. After that, the app works offline."
          action={{ label: 'Retry', onPress: retrySync }}
          secondaryAction={{ label: 'Sign out', onPress: signOut }}
        />
      )}
    </TabScreen>
  );
}
