import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Files from 'lucide-react-native/icons/files';
import type { ReactNode } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import { useRecord } from '../../data/useRecords.ts';
import { useTimeFormat } from '../../data/useTimeFormat.ts';
import { Banner } from '../../ui/Banner.tsx';

import { useDraftValue } from './useDraftValue.ts';

export function ConflictBanner({ draftId }: { draftId: string }): ReactNode {
  const { store } = useAccount();
  const isConflictCopy = useDraftValue(draftId, (draft) => draft.isConflictCopy);
  if (!isConflictCopy) return null;

  return (
    <Banner
      icon={Files}
      title="Conflict copy"
      message="Two devices changed the same draft. This copy keeps the words that were replaced."
      action={{
        label: 'Dismiss',
        onPress: () => store.updateRecord('drafts', draftId, { isConflictCopy: false }),
      }}
    />
  );
}

export function ScheduleBanner({ draftId }: { draftId: string }): ReactNode {
  const navigation = useNavigation();
  const slot = useRecord('slots', draftId);
  const { formatSlotTime } = useTimeFormat();
  if (!slot) return null;

  const plannerRoute = { screen: 'Planner', params: { date: slot.date } } as const;

  return (
    <Banner
      icon={slot.posted ? CircleCheck : CalendarCheck}
      tint="success"
      message={`${slot.posted ? 'Posted' : 'Scheduled for'} ${formatSlotTime(slot)}`}
      action={{
        label: 'View',
        onPress: () => navigation.navigate('Tabs', plannerRoute, { pop: true }),
      }}
    />
  );
}
