import {
  type ProposedPost,
  proposeWeek,
  type WeekProposal,
} from '@creator-planner/core/planner/proposeWeek';
import { compareSlotTimes } from '@creator-planner/core/planner/slotTime';
import { useMemo, useState } from 'react';

import { useDraftSummaries } from '../../data/drafts/useDraftSummaries.ts';
import { useScheduledPosts } from '../../data/drafts/useScheduledPosts.ts';
import { useNow } from '../../data/useNow.ts';
import { useProfile } from '../../data/useProfile.ts';

export interface ProposalItem extends ProposedPost {
  isIncluded: boolean;
}

type Adjustment = Partial<Pick<ProposalItem, 'slotTime' | 'isIncluded'>>;

interface AdjustableProposal extends Omit<WeekProposal, 'proposedPosts'> {
  /** Earliest first. */
  items: ProposalItem[];
  adjustItem: (draftId: string, adjustment: Adjustment) => void;
}

/** The proposal follows the records and the clock, and the creator's adjustments override it. */
export function useWeekProposal(weekStart: string): AdjustableProposal {
  const { weeklyTarget } = useProfile();
  const posts = useScheduledPosts();
  const candidates = useDraftSummaries();
  const now = useNow();
  const [adjustments, setAdjustments] = useState<Record<string, Adjustment>>({});

  const { proposedPosts, ...counts } = useMemo(
    () => proposeWeek({ weekStart, weeklyTarget, posts, candidates, now }),
    [weekStart, weeklyTarget, posts, candidates, now],
  );
  const items = proposedPosts
    .map((post) => ({ ...post, isIncluded: true, ...adjustments[post.draft.id] }))
    .sort((left, right) => compareSlotTimes(left.slotTime, right.slotTime));

  function adjustItem(draftId: string, adjustment: Adjustment): void {
    setAdjustments((current) => ({
      ...current,
      [draftId]: { ...current[draftId], ...adjustment },
    }));
  }

  return { ...counts, items, adjustItem };
}
