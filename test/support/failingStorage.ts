import { createMemoryStorage } from './memoryStorage.ts';

export class StorageError extends Error {}

/** An in-memory `KeyValueStorage` whose writes can be made to throw. */
export function createFailingStorage() {
  const storage = createMemoryStorage();
  let remainingWriteCount = Infinity;

  function countWrite(key) {
    if (remainingWriteCount === 0) throw new StorageError(`Injected failure for key "${key}"`);
    remainingWriteCount -= 1;
  }

  return {
    ...storage,
    set(key, value) {
      countWrite(key);
      storage.set(key, value);
    },
    remove(key) {
      countWrite(key);
      storage.remove(key);
    },
    /** Every write after the next `writeCount` writes throws. */
    failAfterWrites(writeCount) {
      remainingWriteCount = writeCount;
    },
    stopFailing() {
      remainingWriteCount = Infinity;
    },
  };
}
