import type { RecordStore } from '@creator-planner/sync/RecordStore';

import type { NewLibraryItem } from '../../data/library/libraryActions.ts';

export function isInLibrary(store: RecordStore, { kind, text }: NewLibraryItem): boolean {
  return store.listRecords('library').some((item) => item.kind === kind && item.text === text);
}
