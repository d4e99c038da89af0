import type { Idea, IdeaStage } from '../records/idea.ts';
import { compareStrings } from '../records/recordFields.ts';

/** A Ready idea counts as Structured while its draft is missing, such as during an Undo toast. */
function getDisplayedStage({ stage, draftId }: Idea, draftIds: ReadonlySet<string>): IdeaStage {
  const hasDraft = draftId !== null && draftIds.has(draftId);
  return stage === 'ready' && !hasDraft ? 'structured' : stage;
}

/** Each stage lists its most recently changed idea first. */
export function groupIdeasByStage(
  ideas: readonly Idea[],
  draftIds: ReadonlySet<string>,
): Record<IdeaStage, Idea[]> {
  const groups: Record<IdeaStage, Idea[]> = { raw: [], structured: [], ready: [] };
  const sortedIdeas = [...ideas].sort((left, right) =>
    compareStrings(right.updatedAt, left.updatedAt),
  );
  for (const idea of sortedIdeas) groups[getDisplayedStage(idea, draftIds)].push(idea);
  return groups;
}
