import { requeueRefusedEntries } from '@creator-planner/sync/writeQueue';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useState } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import { Button } from '../../ui/Button.tsx';
import { showToast } from '../../ui/toast.ts';

/** Also resends refused changes. It stays enabled offline, because the server may be back. */
export function SyncNowButton({ label }: { label: string }): ReactNode {
  const { table, syncClient } = useAccount();
  const [isSyncing, setIsSyncing] = useState(false);

  async function syncChanges(): Promise<void> {
    setIsSyncing(true);
    try {
      requeueRefusedEntries(table);
      await syncClient.synchronize();
      if (table.listUnsyncedEntries().length === 0) showToast({ message: 'You’re up to date' });
    } catch {
      showToast({ message: 'Couldn’t sync. We’ll keep trying.', isError: true });
    }
    setIsSyncing(false);
  }

  return (
    <Button
      label={label}
      icon={RefreshCw}
      isLoading={isSyncing}
      onPress={() => void syncChanges()}
    />
  );
}
