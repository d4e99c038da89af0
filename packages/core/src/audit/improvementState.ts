import { splitHashtagBlock } from '../drafts/postText.ts';
import type { Improvement } from '../records/audit.ts';
import type { DraftContent } from '../records/draft.ts';

import {
  createEdit,
  createUndoChanges,
  type ImprovementEdit,
  listInsertions,
} from './improvementEdit.ts';
import { listOccurrences } from './listOccurrences.ts';

export type ImprovementState =
  | { status: 'available'; edit: ImprovementEdit }
  | { status: 'applied'; undoChanges: Partial<DraftContent> | null }
  | { status: 'blocked'; reason: 'passageChanged' | 'replacesBody' };

/** A replacement for the whole body is a fragment below this fraction of the body's length. */
const MIN_REWRITE_FRACTION = 0.5;

const APPLIED_WITHOUT_UNDO: ImprovementState = { status: 'applied', undoChanges: null };

function replacesBodyWithFragment(edit: ImprovementEdit): boolean {
  if (edit.address.field !== 'body') return false;

  const prose = splitHashtagBlock(edit.previousFieldText).prose.trim();
  const isFragment = edit.insertedText.length < prose.length * MIN_REWRITE_FRACTION;
  return isFragment && edit.removedText.includes(prose);
}

function isRedundant({ removedText, insertedText, previousFieldText }: ImprovementEdit): boolean {
  if (removedText === '') return previousFieldText.includes(insertedText);
  return removedText.trim() === insertedText.trim();
}

/** A suggestion that only shortens its passage was in the draft before, so it proves nothing. */
function hasSuggestedText(content: DraftContent, improvement: Improvement): boolean {
  if (improvement.originalText?.includes(improvement.suggestedEdit)) return false;
  return listOccurrences(content, improvement.suggestedEdit, '').length > 0;
}

/**
 * Derives the state from the draft's current text, so it also holds after an edit or on another
 * device. `appliedEdit` is the edit that this device made for the improvement, if any.
 */
export function getImprovementState(
  content: DraftContent,
  improvement: Improvement,
  appliedEdit?: ImprovementEdit,
): ImprovementState {
  if (appliedEdit) {
    const undoChanges = createUndoChanges(content, appliedEdit);
    if (undoChanges) return { status: 'applied', undoChanges };
    if (listInsertions(content, appliedEdit).length > 0) return APPLIED_WITHOUT_UNDO;
  }

  const edit = createEdit(content, improvement);
  if (!edit && hasSuggestedText(content, improvement)) return APPLIED_WITHOUT_UNDO;
  if (!edit) return { status: 'blocked', reason: 'passageChanged' };
  if (isRedundant(edit)) return APPLIED_WITHOUT_UNDO;
  if (replacesBodyWithFragment(edit)) return { status: 'blocked', reason: 'replacesBody' };
  return { status: 'available', edit };
}
