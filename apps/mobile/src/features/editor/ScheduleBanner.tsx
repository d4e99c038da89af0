import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { useRecord } from '../../data/useRecords.ts';
import { useTimeFormat } from '../../data/useTimeFormat.ts';
import { Banner } from '../../ui/Banner.tsx';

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
