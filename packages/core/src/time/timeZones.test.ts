import { DateTime } from 'luxon';
import { expect, test } from 'vitest';

import { isDifferentTimeZone, resolveTimeZone } from './timeZones.ts';

function getNow(zone) {
  return DateTime.fromISO('2027-01-12T10:00:00Z', { zone });
}

test('a zone with another offset is different', () => {
  expect(isDifferentTimeZone('Asia/Tokyo', getNow('Europe/Lisbon'))).toBe(true);
});

test('a zone that differs only in summer is different', () => {
  expect(isDifferentTimeZone('America/Phoenix', getNow('America/Denver'))).toBe(true);
});

test.each([
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['Europe/Kiev', 'Europe/Kyiv'],
  ['Etc/UTC', 'UTC'],
])('%s is not different from its alias %s', (deviceZone, profileZone) => {
  expect(isDifferentTimeZone(deviceZone, getNow(profileZone))).toBe(false);
});

test('a name that is not an IANA zone is not different', () => {
  expect(isDifferentTimeZone('GMT+03:00', getNow('Europe/Lisbon'))).toBe(false);
});

test("a supported profile zone takes precedence over the device's", () => {
  expect(resolveTimeZone('Asia/Tokyo', () => 'Europe/Lisbon')).toBe('Asia/Tokyo');
});

test("an unsupported profile zone falls back to the device's", () => {
  expect(resolveTimeZone('Europe/Unknown', () => 'Europe/Lisbon')).toBe('Europe/Lisbon');
});

test('two unsupported zones still resolve to a valid zone', () => {
  expect(getNow(resolveTimeZone('Europe/Unknown', () => 'GMT+03:00')).isValid).toBe(true);
});
