import { appendParagraph } from '../drafts/postText.ts';
import type { DraftContent } from '../records/draft.ts';
import type { LibraryItem } from '../records/libraryItem.ts';

import { isHeadlineKind } from './itemExcerpt.ts';

/** A hook or title replaces the draft's hook. Other kinds are appended to its body. */
export function getInsertion(
  draft: DraftContent,
  { kind, text }: LibraryItem,
): { field: 'hook' | 'body'; text: string } {
  if (isHeadlineKind(kind)) return { field: 'hook', text };
  return { field: 'body', text: appendParagraph(draft.body, text) };
}
