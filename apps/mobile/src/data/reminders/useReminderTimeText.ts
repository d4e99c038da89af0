import { getReminderInstant, getSlotTime } from '@creator-planner/core/planner/slotTime';
import type { SlotTime } from '@creator-planner/core/records/slot';
import { useMemo } from 'react';

import { useNow } from '../useNow.ts';
import { useTimeFormat } from '../useTimeFormat.ts';
import { useTimeZone } from '../useTimeZone.ts';

import { useAreRemindersOn } from './useAreRemindersOn.ts';

/** The formatted time of an unposted slot's reminder, or null if none will fire on this device. */
export function useReminderTimeText({ date, time }: SlotTime): string | null {
  const areRemindersOn = useAreRemindersOn();
  const timeZone = useTimeZone();
  const now = useNow();
  const { formatTime } = useTimeFormat();

  const instant = useMemo(
    () => (areRemindersOn ? getReminderInstant({ date, time }, timeZone) : null),
    [areRemindersOn, date, time, timeZone],
  );
  return instant && instant > now ? formatTime(getSlotTime(instant).time) : null;
}
