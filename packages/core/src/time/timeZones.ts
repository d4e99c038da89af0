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
