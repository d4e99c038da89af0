import { getReminderInstant, getSlotTime, isInPast } from '@creator-planner/core/planner/slotTime';
import type { SlotTime } from '@creator-planner/core/records/slot';
import { formatTimeZone } from '@creator-planner/core/time/dateText';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';

import { useNow } from '../../data/useNow.ts';
import { useProfile } from '../../data/useProfile.ts';
import { useTimeFormat } from '../../data/useTimeFormat.ts';
import { Note } from '../../ui/Note.tsx';

/** Says what scheduling at `slotTime` will do. */
export function SlotTimeNote({ slotTime }: { slotTime: SlotTime }): ReactNode {
  const { remindersOn, timezone } = useProfile();
  const now = useNow();
  const { formatTime } = useTimeFormat();

  if (isInPast(slotTime, now)) {
    return (
      <Note icon={CalendarCheck} text="This time has passed. Use it to log a post you’ve made." />
    );
  }

  const zoneText = `${formatTimeZone(timezone)} time`;
  const reminderInstant = getReminderInstant(slotTime, timezone);
  if (!remindersOn || reminderInstant <= now) return <Note icon={Globe} text={zoneText} />;

  const reminderTime = formatTime(getSlotTime(reminderInstant).time);
  return <Note icon={Bell} text={`We’ll remind you at ${reminderTime}, ${zoneText}`} />;
}
