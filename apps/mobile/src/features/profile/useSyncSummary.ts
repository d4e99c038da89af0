import { formatCount, formatNumber } from '@creator-planner/core/text/numberText';
import type { Entry } from '@creator-planner/sync/storage/entry';
import { useFocusEffect } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useCallback, useState } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import { useIsOnline } from '../../data/useIsOnline.ts';
import type { Tint } from '../../ui/colors.ts';
import type { IconSource } from '../../ui/Icon.tsx';

export interface SyncDescription {
  icon: IconSource;
  tint: Tint;
  shortTitle: string;
  title: string;
  message: string;
}

interface SyncState {
  pendingCount: number;
  refusedCount: number;
  isOnline: boolean;
}

function describeSyncState({ pendingCount, refusedCount, isOnline }: SyncState): SyncDescription {
  if (refusedCount > 0) {
    return {
      icon: CloudAlert,
      tint: 'danger',
      shortTitle: `${formatNumber(refusedCount)} not synced`,
      title: `${formatCount(refusedCount, 'change')} couldn’t sync`,
      message: 'Nothing is lost. What you wrote is safe on this phone.',
    };
  }
  if (pendingCount > 0) {
    return {
      icon: isOnline ? CloudUpload : CloudOff,
      tint: isOnline ? 'secondary' : 'warning',
      shortTitle: `${formatNumber(pendingCount)} waiting`,
      title: `${formatCount(pendingCount, 'change')} waiting`,
      message: isOnline
        ? 'Saved on this phone, and on the way to your account.'
        : 'Saved on this phone. Syncing starts by itself when you’re back online.',
    };
  }
  if (!isOnline) {
    return {
      icon: CloudOff,
      tint: 'warning',
      shortTitle: 'Offline',
      title: 'You’re offline',
      message: 'Nothing is waiting. Keep working, and new changes will sync when you’re back.',
    };
  }
  return {
    icon: CloudCheck,
    tint: 'accent',
    shortTitle: 'All saved',
    title: 'All saved',
    message: 'Everything you’ve made is on this phone and in your account.',
  };
}

export function useSyncSummary(): SyncDescription & { unsyncedEntries: Entry[] } {
  const { table } = useAccount();
  const isOnline = useIsOnline();
  const [entries, setEntries] = useState(() => table.listUnsyncedEntries());

  useFocusEffect(
    useCallback(() => {
      const readEntries = (): void => setEntries(table.listUnsyncedEntries());
      readEntries();
      return table.subscribe(readEntries);
    }, [table]),
  );

  const refusedCount = entries.filter((entry) => entry.status === 'refused').length;
  const pendingCount = entries.length - refusedCount;
  return {
    ...describeSyncState({ pendingCount, refusedCount, isOnline }),
    unsyncedEntries: entries,
  };
}
