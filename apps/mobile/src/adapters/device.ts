import { getRandomValues, randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';

import type { Device } from '../services/services.ts';

export const device: Device = {
  getTimeMs: Date.now,
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
  createId: randomUUID,
  createRandomBytes: (count) => getRandomValues(new Uint8Array(count)),
};
