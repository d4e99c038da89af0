import type { SlotTime } from '@creator-planner/core/records/slot';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import { useRecord } from '../../data/useRecords.ts';
import { Button } from '../../ui/Button.tsx';
import type { IconSource } from '../../ui/Icon.tsx';
import { useSheet } from '../../ui/useSheet.ts';

import { NEW_POST_DATE } from './newPostDate.ts';
import { type ScheduleRequest, ScheduleSheet } from './ScheduleSheet.tsx';

interface ScheduleButtonProps {
  draftId: string;
  isDisabled: boolean;
  icon?: IconSource;
}

/** A footer button that opens the schedule sheet, and then the Planner on the chosen week. */
export function ScheduleButton({ draftId, isDisabled, icon }: ScheduleButtonProps): ReactNode {
  const { localStore } = useAccount();
  const navigation = useNavigation();
  const slot = useRecord('slots', draftId);
  const sheet = useSheet<ScheduleRequest>();

  function openSheet(): void {
    sheet.open({ draftId, date: slot ? undefined : localStore.getValue(NEW_POST_DATE) });
  }

  function openPlanner({ date }: SlotTime): void {
    navigation.navigate('Tabs', { screen: 'Planner', params: { date } }, { pop: true });
  }

  return (
    <>
      <Button
        label={slot ? 'Reschedule' : 'Schedule'}
        icon={icon}
        shouldGrow
        disabled={isDisabled}
        onPress={openSheet}
      />
      <ScheduleSheet state={sheet} onScheduled={openPlanner} />
    </>
  );
}
