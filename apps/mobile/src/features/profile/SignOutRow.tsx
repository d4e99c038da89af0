import { formatCount } from '@creator-planner/core/text/numberText';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';

import { useSessionController } from '../../data/session/SessionContext.ts';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useSheet } from '../../ui/useSheet.ts';

import { useSyncSummary } from './useSyncSummary.ts';

function describeSignOut(unsyncedCount: number): {
  title: string;
  message: string;
  confirmLabel: string;
} {
  if (unsyncedCount === 0) {
    return {
      title: 'Sign out?',
      message:
        'Your drafts, ideas and Library stay in your account. Results you haven’t saved and notes you haven’t added are cleared from this phone.',
      confirmLabel: 'Sign out of this phone',
    };
  }
  return {
    title: `${formatCount(unsyncedCount, 'change hasn’t', 'changes haven’t')} synced`,
    message:
      'Signing out clears this phone, so anything that hasn’t synced is lost. To keep it, sync or export your data first.',
    confirmLabel: 'Sign out anyway',
  };
}

export function SignOutRow(): ReactNode {
  const { signOut } = useSessionController();
  const { unsyncedEntries } = useSyncSummary();
  const confirmation = useSheet();

  return (
    <>
      <ListRow icon={LogOut} label="Sign out" accessory={null} onPress={confirmation.open} />
      <ConfirmSheet
        state={confirmation}
        {...describeSignOut(unsyncedEntries.length)}
        isDestructive
        onConfirm={signOut}
      />
    </>
  );
}
