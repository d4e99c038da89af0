import type { Usage } from '@creator-planner/core/api/sync';

import type { LocalValue } from './LocalStore.ts';

export const CONNECTION: LocalValue<{ hasNetwork: boolean; isServerReachable: boolean }> = {
  key: 'connection',
  defaultValue: { hasNetwork: true, isServerReachable: true },
  isTransient: true,
};

/** Updated twice a minute and on return to the foreground. */
export const CLOCK_TIME_MS: LocalValue<number> = {
  key: 'clockTimeMs',
  defaultValue: 0,
  isTransient: true,
};

/** When a pull last read every change. Null until the first one on this device. */
export const LAST_SYNCED_AT: LocalValue<string | null> = {
  key: 'lastSyncedAt',
  defaultValue: null,
};

export const USAGE: LocalValue<Usage | null> = { key: 'usage', defaultValue: null };

/** The draft last opened in the editor, into which the Library tab inserts. */
export const OPEN_DRAFT_ID: LocalValue<string | null> = { key: 'openDraftId', defaultValue: null };
