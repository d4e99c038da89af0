import { resolveTimeZone } from '@creator-planner/core/time/timeZones';

import { useServices } from '../services/ServicesContext.ts';

import { useProfile } from './useProfile.ts';

/** The profile's time zone, or the device's if this device does not support it. */
export function useTimeZone(): string {
  const { device } = useServices();
  return resolveTimeZone(useProfile().timezone, device.getTimeZone);
}
