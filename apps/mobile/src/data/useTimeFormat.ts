import type { SlotTime } from '@creator-planner/core/records/slot';
import { getIsoDate } from '@creator-planner/core/time/calendar';
import { formatClockTime, formatDay } from '@creator-planner/core/time/dateText';

import { useServices } from '../services/ServicesContext.ts';

import { useNow } from './useNow.ts';

interface TimeFormat {
  /** Formats HH:mm in the device's 12- or 24-hour format. */
  formatTime: (time: string) => string;
  /** "Wed 18:00" in the current week, and "20 Jan 18:00" outside it. */
  formatSlotTime: (slotTime: SlotTime) => string;
}

export function useTimeFormat(): TimeFormat {
  const { device } = useServices();
  const today = getIsoDate(useNow());

  function formatTime(time: string): string {
    return formatClockTime(time, device.uses24HourClock());
  }

  return {
    formatTime,
    formatSlotTime: ({ date, time }) => `${formatDay(date, today)} ${formatTime(time)}`,
  };
}
