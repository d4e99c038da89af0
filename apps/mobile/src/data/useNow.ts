import { DateTime } from 'luxon';
import { useMemo } from 'react';

import { CLOCK_TIME_MS } from './account/localValues.ts';
import { useLocalValue } from './useLocalValue.ts';
import { useTimeZone } from './useTimeZone.ts';

/** The current time in the profile's time zone, accurate to half a minute. */
export function useNow(): DateTime {
  const timeMs = useLocalValue(CLOCK_TIME_MS);
  const timeZone = useTimeZone();
  return useMemo(() => DateTime.fromMillis(timeMs, { zone: timeZone }), [timeMs, timeZone]);
}
