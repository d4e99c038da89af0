import { isInPast } from '@creator-planner/core/planner/slotTime';
import type { SlotTime } from '@creator-planner/core/records/slot';
import { formatTimeZone } from '@creator-planner/core/time/dateText';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';

import { useReminderTimeText } from '../../data/reminders/useReminderTimeText.ts';
import { useNow } from '../../data/useNow.ts';
import { useTimeZone } from '../../data/useTimeZone.ts';
import { Note } from '../../ui/Note.tsx';

/** Says what scheduling at `slotTime` will do. */
export function SlotTimeNote({ slotTime }: { slotTime: SlotTime }): ReactNode {
  const timeZone = useTimeZone();
  const now = useNow();
  const reminderTimeText = useReminderTimeText(slotTime);

  if (isInPast(slotTime, now)) {
    return <Note icon={CalendarCheck} text="In the past. Use it to log a post you’ve made." />;
  }

  const zoneText = `${formatTimeZone(timeZone)} time`;
  if (!reminderTimeText) return <Note icon={Globe} text={zoneText} />;

  return <Note icon={Bell} text={`We’ll remind you at ${reminderTimeText}, ${zoneText}`} />;
}
