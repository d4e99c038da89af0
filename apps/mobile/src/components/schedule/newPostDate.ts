import type { LocalValue } from '../../data/account/LocalStore.ts';

/** The Planner day on which "Write a new post" was pressed, until the Planner is focused again. */
export const NEW_POST_DATE: LocalValue<string | undefined> = {
  key: 'newPostDate',
  defaultValue: undefined,
  isTransient: true,
};
