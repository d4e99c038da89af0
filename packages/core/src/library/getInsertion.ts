import { appendParagraph } from '../drafts/postText.ts';
import type { DraftContent } from '../records/draft.ts';
import type { LibraryItem } from '../records/libraryItem.ts';

/** A hook or title replaces the draft's hook. Other kinds are appended to its body. */
export function getInsertion(
  draft: DraftContent,
  { kind, text }: LibraryItem,
): { field: 'hook' | 'body'; text: string } {
  if (kind === 'hook' || kind === 'title') return { field: 'hook', text };
  return { field: 'body', text: appendParagraph(draft.body, text) };
}
