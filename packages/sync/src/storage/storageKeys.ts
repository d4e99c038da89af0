import { getRecordKey, type RecordAddress } from '@creator-planner/core/records/collections';

export const FORMAT_VERSION_KEY = 'formatVersion';
export const DEVICE_ID_KEY = 'sync/deviceId';
export const CURSOR_KEY = 'sync/cursor';
export const ENTRY_KEY_PREFIX = 'record/';
/** Entries that could not be parsed are moved here instead of being discarded. */
export const UNREADABLE_KEY_PREFIX = 'unreadable/';

export function getEntryKey(address: RecordAddress): string {
  return ENTRY_KEY_PREFIX + getRecordKey(address);
}
