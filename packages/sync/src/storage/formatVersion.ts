import type { KeyValueStorage } from './keyValueStorage.ts';
import { FORMAT_VERSION_KEY } from './storageKeys.ts';

const FORMAT_VERSION = 1;

/** Stamps new storage with the current format version, and refuses storage of a later release. */
export function ensureFormatVersion(storage: KeyValueStorage): void {
  const storedVersion = storage.getString(FORMAT_VERSION_KEY);
  if (storedVersion === undefined) {
    storage.set(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
  } else if (Number(storedVersion) > FORMAT_VERSION) {
    throw new RangeError(
      `formatVersion must be at most ${FORMAT_VERSION}, received ${storedVersion}`,
    );
  }
}
