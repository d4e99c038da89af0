import {
  listScheduledPosts,
  type ScheduledPost,
} from '@creator-planner/core/planner/scheduledPosts';
import { useMemo } from 'react';

import { useRecords } from '../useRecords.ts';

/** Every slot whose draft exists and is not hidden, in no particular order. */
export function useScheduledPosts(): ScheduledPost[] {
  const slots = useRecords('slots');
  const drafts = useRecords('drafts');
  return useMemo(() => listScheduledPosts(slots, drafts), [slots, drafts]);
}
