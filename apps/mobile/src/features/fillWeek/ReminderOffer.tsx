import { REMINDER_LEAD_MINUTES } from '@creator-planner/core/planner/slotTime';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { useEnableReminders } from '../../data/reminders/useEnableReminders.ts';
import { useProfile } from '../../data/useProfile.ts';
import { Banner } from '../../ui/Banner.tsx';

/** Renders nothing while reminders are on. */
export function ReminderOffer(): ReactNode {
  const { remindersOn } = useProfile();
  const enableReminders = useEnableReminders();
  if (remindersOn) return null;

  return (
    <Banner
      icon={Bell}
      tint="neutral"
      message={`A nudge ${REMINDER_LEAD_MINUTES} minutes before?`}
      action={{ label: 'Remind me', onPress: () => void enableReminders() }}
    />
  );
}
