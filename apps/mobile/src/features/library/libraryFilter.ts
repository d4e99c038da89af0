import type { LibraryFilter } from '@creator-planner/core/library/searchLibrary';

import type { LocalValue } from '../../data/account/LocalStore.ts';

/** The Library tab's filter. A new item starts with its kind and tag. */
export const LIBRARY_FILTER: LocalValue<LibraryFilter> = {
  key: 'libraryFilter',
  defaultValue: {},
  isTransient: true,
};
