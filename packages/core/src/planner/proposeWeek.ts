import type { DateTime } from 'luxon';

import { isDraftBlank } from '../drafts/draftContent.ts';
import type { Audit } from '../records/audit.ts';
import type { Draft } from '../records/draft.ts';
import type { SlotTime } from '../records/slot.ts';
import { findUnfilledPlaceholder } from '../tips/rules/unfilledPlaceholder.ts';

import { describeScheduleBlocker } from './describeScheduleBlocker.ts';
import { distributeSlotTimes } from './distributeSlotTimes.ts';
import { buildWeek } from './periods.ts';
import type { ScheduledPost } from './scheduledPosts.ts';
import { getUsualTimes } from './usualTimes.ts';

interface Candidate {
  draft: Draft;
  lastAudit: Pick<Audit, 'creatorScore'> | undefined;
}

export interface ProposedPost extends Candidate {
  slotTime: SlotTime;
}

export interface WeekProposal {
  /** The posts that the week has already. */
  postCount: number;
  /** The posts that the target still needs, limited to the free times that the week has left. */
  freeSlotCount: number;
  /** Earliest first. Fewer than `freeSlotCount` if there are too few drafts. */
  proposedPosts: ProposedPost[];
}

interface ProposalInputs {
  weekStart: string;
  weeklyTarget: number;
  /** The posts of every week. */
  posts: readonly ScheduledPost[];
  /** Candidates with equal scores keep this order. */
  candidates: readonly Candidate[];
  /** In the profile's time zone. */
  now: DateTime;
}

function getRankingScore({ lastAudit }: Candidate): number {
  return lastAudit?.creatorScore ?? -1;
}

/** A complete draft has a body, slides or a script, and no unfilled placeholder. */
function isDraftComplete(draft: Draft): boolean {
  return !isDraftBlank({ ...draft, hook: '', cta: '' }) && !findUnfilledPlaceholder(draft);
}

/** A conflict copy is excluded because it is a second version of another draft. */
function canPropose(draft: Draft): boolean {
  return !draft.isConflictCopy && isDraftComplete(draft) && !describeScheduleBlocker(draft);
}

function selectTopCandidates({ candidates, posts }: ProposalInputs, count: number): Candidate[] {
  const scheduledIds = new Set(posts.map((post) => post.draft.id));
  const rankedCandidates = candidates
    .filter(({ draft }) => !scheduledIds.has(draft.id))
    .sort((left, right) => getRankingScore(right) - getRankingScore(left));

  // `canPropose` reads a draft's whole text, so it runs only until `count` drafts are found.
  const topCandidates: Candidate[] = [];
  for (const candidate of rankedCandidates) {
    if (topCandidates.length === count) break;
    if (canPropose(candidate.draft)) topCandidates.push(candidate);
  }
  return topCandidates;
}

/** Assigns the best-scoring unscheduled drafts to the creator's usual times, up to the target. */
export function proposeWeek(inputs: ProposalInputs): WeekProposal {
  const { weekStart, weeklyTarget, posts, now } = inputs;
  const week = buildWeek(weekStart, posts);
  const usualTimes = getUsualTimes(posts);

  const missingCount = weeklyTarget - week.postCount;
  const freeSlotCount = distributeSlotTimes(week, { count: missingCount, usualTimes, now }).length;
  const candidates = selectTopCandidates(inputs, freeSlotCount);
  const slotTimes = distributeSlotTimes(week, { count: candidates.length, usualTimes, now });

  const proposedPosts = candidates.flatMap(({ draft, lastAudit }, index) => {
    const slotTime = slotTimes[index];
    return slotTime ? [{ draft, lastAudit, slotTime }] : [];
  });
  return { postCount: week.postCount, freeSlotCount, proposedPosts };
}
