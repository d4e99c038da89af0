import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAccount } from '../../data/account/AccountContext.ts';
import { useSessionController } from '../../data/session/SessionContext.ts';
import { useIsOnline } from '../../data/useIsOnline.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useColors } from '../../ui/theme.ts';
import { showToast } from '../../ui/toast.ts';
import { useSheet } from '../../ui/useSheet.ts';

import { deleteAccount } from './deleteAccount.ts';

export function DeleteAccountRow(): ReactNode {
  const account = useAccount();
  const services = useServices();
  const session = useSessionController();
  const colors = useColors();
  const isOnline = useIsOnline();
  const confirmation = useSheet();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsDeleting(true);
    try {
      await deleteAccount(services, session, account);
      showToast({ message: 'Your account was deleted' });
    } catch {
      setIsDeleting(false);
      if (session.state.getState().status === 'signedIn') {
        showToast({ message: 'Couldn’t delete your account. Try again.', isError: true });
      } else {
        showToast({
          message: 'You were signed out before the deletion was confirmed. Sign in to check.',
          isError: true,
        });
      }
    }
  }

  return (
    <>
      <ListRow
        icon={Trash}
        color="danger"
        label={isDeleting ? 'Deleting your account…' : 'Delete account'}
        description={isOnline || isDeleting ? undefined : 'Needs connection'}
        disabled={!isOnline || isDeleting}
        aria-busy={isDeleting}
        accessory={isDeleting ? <ActivityIndicator color={colors.textSecondary} /> : null}
        onPress={confirmation.open}
      />
      <ConfirmSheet
        state={confirmation}
        title="Delete your account?"
        message="This erases your drafts, ideas, schedule, Library and everything else in your account. It can’t be undone, so export your data first if you want a copy."
        confirmLabel="Delete everything"
        isDestructive
        onConfirm={() => void confirmDeletion()}
      />
    </>
  );
}
