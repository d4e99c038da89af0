import type { DraftContent } from '../records/draft.ts';

export interface TipFix {
  /** The button's label. */
  label: string;
  /** The new value of each field that the fix changes. */
  changes: Partial<DraftContent>;
}

export interface Tip {
  /** Unique among the tips of one draft. */
  kind:
    | 'unfilledPlaceholder'
    | 'angleBrackets'
    | 'tooManyBytes'
    | 'tooManyHashtags'
    | 'repeatedHashtags'
    | 'cutHook'
    | 'untappableLink'
    | 'scriptOverrun'
    | 'overfullSlide'
    | 'stockPhrase'
    | 'missingCallToAction';
  /** Follows "1 tip: " in the editor's footer. */
  summary: string;
  /** One sentence that names the finding. It may quote the creator's text. */
  message: string;
  fix?: TipFix;
}
