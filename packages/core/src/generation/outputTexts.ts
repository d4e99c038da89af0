import { listDraftTexts } from '../drafts/draftContent.ts';
import type { DraftContent } from '../records/draft.ts';

/** Every string in `output`, at any depth. */
export function listOutputTexts(output: unknown): string[] {
  if (typeof output === 'string') return [output];
  if (typeof output !== 'object' || output === null) return [];
  return Object.values(output).flatMap(listOutputTexts);
}

/** Whether `output` has a text that is neither one of `generatedTexts` nor part of `draft`. */
export function hasEditsOutsideDraft(
  { output, generatedTexts }: { output: object; generatedTexts: string[] },
  draft: DraftContent,
): boolean {
  const draftText = listDraftTexts(draft).join('\n');
  const editedTexts = listOutputTexts(output).filter((text) => !generatedTexts.includes(text));
  return editedTexts.some((text) => !draftText.includes(text.trim()));
}
