import { formatCount } from '@creator-planner/core/text/numberText';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import { useSessionController } from '../../data/session/SessionContext.ts';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useSheet } from '../../ui/useSheet.ts';

export function SignOutRow(): ReactNode {
  const { table } = useAccount();
  const { signOut } = useSessionController();
  const confirmation = useSheet<number>();

  function requestSignOut(): void {
    const unsyncedCount = table.listUnsyncedEntries().length;
    if (unsyncedCount === 0) signOut();
    else confirmation.open(unsyncedCount);
  }

  return (
    <>
      <ListRow icon={LogOut} label="Sign out" accessory={null} onPress={requestSignOut} />
      <ConfirmSheet
        state={confirmation}
        title={`${formatCount(confirmation.value ?? 0, 'change hasn’t', 'changes haven’t')} synced`}
        message="Signing out clears this phone, so anything that hasn’t synced is lost. To keep it, sync or export your data first."
        confirmLabel="Sign out anyway"
        isDestructive
        onConfirm={signOut}
      />
    </>
  );
}
