import type { DraftContent } from '@creator-planner/core/records/draft';

export interface FeedPostProps {
  draft: DraftContent;
  /** The width inside a card that spans the preview. */
  width: number;
}
