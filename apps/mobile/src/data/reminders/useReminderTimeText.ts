import { getReminderInstant, getSlotTime } from '@creator-planner/core/planner/slotTime';
import type { SlotTime } from '@creator-planner/core/records/slot';
import { useMemo } from 'react';

import { useNow } from '../useNow.ts';
import { useProfile } from '../useProfile.ts';
import { useTimeFormat } from '../useTimeFormat.ts';

import { useAreRemindersOn } from './useAreRemindersOn.ts';

/** The formatted time of an unposted slot's reminder, or null if none will fire on this device. */
export function useReminderTimeText({ date, time }: SlotTime): string | null {
  const areRemindersOn = useAreRemindersOn();
  const { timezone } = useProfile();
  const now = useNow();
  const { formatTime } = useTimeFormat();

  const instant = useMemo(
    () => (areRemindersOn ? getReminderInstant({ date, time }, timezone) : null),
    [areRemindersOn, date, time, timezone],
  );
  return instant && instant > now ? formatTime(getSlotTime(instant).time) : null;
}
