import { type DateTime, IANAZone } from 'luxon';

const COMPARED_MONTH_COUNT = 12;

/**
 * Whether clocks in `timeZone` differ from those in the zone of `now` during the coming year.
 * Offsets are compared because one zone can have several names, such as Asia/Calcutta and
 * Asia/Kolkata. Returns false if `timeZone` is not an IANA name.
 */
export function isDifferentTimeZone(timeZone: string, now: DateTime): boolean {
  if (timeZone === now.zoneName) return false;

  const zone = IANAZone.create(timeZone);
  if (!zone.isValid) return false;

  return Array.from({ length: COMPARED_MONTH_COUNT }, (_, months) =>
    now.toUTC().plus({ months }).toMillis(),
  ).some((timeMs) => zone.offset(timeMs) !== now.zone.offset(timeMs));
}

/**
 * The profile's time zone, or the device's if this device's `Intl` lacks it, as an old Android lacks
 * Europe/Kyiv. If the device's zone has no IANA name either, returns Luxon's name for the system zone.
 */
export function resolveTimeZone(profileTimeZone: string, getDeviceTimeZone: () => string): string {
  if (IANAZone.create(profileTimeZone).isValid) return profileTimeZone;

  const deviceTimeZone = getDeviceTimeZone();
  return IANAZone.create(deviceTimeZone).isValid ? deviceTimeZone : 'local';
}
