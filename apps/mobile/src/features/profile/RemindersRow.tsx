import { PROFILE_ID } from '@creator-planner/core/records/profile';
import Bell from 'lucide-react-native/icons/bell';
import { type ReactNode, useState } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import { useAreRemindersOn } from '../../data/reminders/useAreRemindersOn.ts';
import { useEnableReminders } from '../../data/reminders/useEnableReminders.ts';
import { SwitchRow } from '../../ui/ListRow.tsx';

export function RemindersRow(): ReactNode {
  const { store } = useAccount();
  const areRemindersOn = useAreRemindersOn();
  const enableReminders = useEnableReminders();
  const [isRequestingPermission, setIsRequestingPermission] = useState(false);

  function changeReminders(isOn: boolean): void {
    if (!isOn) return store.updateRecord('profile', PROFILE_ID, { remindersOn: false });

    setIsRequestingPermission(true);
    void enableReminders().finally(() => setIsRequestingPermission(false));
  }

  return (
    <SwitchRow
      icon={Bell}
      label="Reminders"
      isOn={areRemindersOn || isRequestingPermission}
      onChange={changeReminders}
    />
  );
}
