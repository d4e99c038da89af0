import { listDraftTexts } from '@creator-planner/core/drafts/draftContent';
import type { Improvement } from '@creator-planner/core/records/audit';
import type { DraftContent } from '@creator-planner/core/records/draft';

/** Folds the characters that a model changes when it quotes. Every index stays the same. */
function foldTypography(text: string): string {
  return text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/[–—]/g, '-').replace(/\s/g, ' ');
}

/** Returns the passage of `texts` that `quotation` cites, as the creator typed it, or null. */
function findPassage(texts: string[], quotation: string): string | null {
  if (texts.some((text) => text.includes(quotation))) return quotation;

  const foldedQuotation = foldTypography(quotation.trim());
  for (const text of texts) {
    const index = foldTypography(text).indexOf(foldedQuotation);
    if (index >= 0) return text.slice(index, index + foldedQuotation.length);
  }
  return null;
}

/**
 * Makes every `originalText` an exact passage of `content`. An improvement that cites anything else
 * is dropped: applied without its passage, it would overwrite a field or append a fragment.
 */
export function resolvePassages(improvements: Improvement[], content: DraftContent): Improvement[] {
  const texts = listDraftTexts(content);

  return improvements.flatMap(({ originalText, ...improvement }) => {
    if (!originalText?.trim()) return [improvement];

    const passage = findPassage(texts, originalText);
    if (passage === null || passage === improvement.suggestedEdit) return [];
    return [{ ...improvement, originalText: passage }];
  });
}
