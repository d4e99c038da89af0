import { appendParagraph } from '../drafts/postText.ts';
import { createTextChanges, getDraftText, type TextAddress } from '../drafts/textAddress.ts';
import type { Improvement } from '../records/audit.ts';
import type { DraftContent } from '../records/draft.ts';

import { listOccurrences, type Occurrence } from './listOccurrences.ts';

/** What an improvement does to a draft. The device stores it on Apply, so that Undo can revert it. */
export interface ImprovementEdit {
  address: TextAddress;
  removedText: string;
  insertedText: string;
  /** The whole text at `address` before the edit. */
  previousFieldText: string;
  /** The whole text at `address` after the edit. */
  fieldText: string;
}

function createPassageEdit(
  content: DraftContent,
  { area, suggestedEdit }: Improvement,
  passage: string,
): ImprovementEdit | null {
  const occurrences = listOccurrences(content, passage, suggestedEdit);
  const occurrence = occurrences.find(({ address }) => address.field === area) ?? occurrences[0];
  if (!occurrence) return null;

  const { address, textBefore, textAfter } = occurrence;
  return {
    address,
    removedText: passage,
    insertedText: suggestedEdit,
    previousFieldText: getDraftText(content, address),
    fieldText: textBefore + suggestedEdit + textAfter,
  };
}

/** Returns null if the improvement's `originalText` is no longer in the draft. */
export function createEdit(
  content: DraftContent,
  improvement: Improvement,
): ImprovementEdit | null {
  const { area, originalText, suggestedEdit } = improvement;
  if (originalText) return createPassageEdit(content, improvement, originalText);

  if (area === 'hook' || area === 'cta') {
    return {
      address: { field: area },
      removedText: content[area],
      insertedText: suggestedEdit,
      previousFieldText: content[area],
      fieldText: suggestedEdit,
    };
  }

  return {
    address: { field: 'body' },
    removedText: '',
    insertedText: suggestedEdit.trim(),
    previousFieldText: content.body,
    fieldText: appendParagraph(content.body, suggestedEdit),
  };
}

/** Where the text that `edit` inserted is now. Slides and sections may have been reordered. */
export function listInsertions(content: DraftContent, edit: ImprovementEdit): Occurrence[] {
  return listOccurrences(content, edit.insertedText, edit.removedText).filter(
    ({ address }) => address.field === edit.address.field,
  );
}

/** Reverts `edit` and keeps later edits. Returns null if its text is gone or occurs twice. */
export function createUndoChanges(
  content: DraftContent,
  edit: ImprovementEdit,
): Partial<DraftContent> | null {
  if (getDraftText(content, edit.address) === edit.fieldText) {
    return createTextChanges(content, edit.address, edit.previousFieldText);
  }

  const [insertion, ...otherInsertions] = listInsertions(content, edit);
  if (!insertion || otherInsertions.length > 0) return null;

  const { address, textBefore, textAfter } = insertion;
  const isWholeParagraph = edit.removedText === '' && /^(?:\n|$)/.test(textAfter);
  const keptTextBefore = isWholeParagraph ? textBefore.replace(/\n\n$/, '') : textBefore;
  return createTextChanges(content, address, keptTextBefore + edit.removedText + textAfter);
}
