import { getDraftText, listTextAddresses, type TextAddress } from '../drafts/textAddress.ts';
import type { DraftContent } from '../records/draft.ts';

export interface Occurrence {
  address: TextAddress;
  textBefore: string;
  textAfter: string;
}

/**
 * Lists the occurrences of `passage` in a draft, except those inside an occurrence of
 * `counterpart`. An edit often extends or shortens a passage, so one contains the other.
 */
export function listOccurrences(
  content: DraftContent,
  passage: string,
  counterpart: string,
): Occurrence[] {
  if (passage === '') return [];

  return listTextAddresses(content).flatMap((address) => {
    const text = getDraftText(content, address);
    // Stored text never contains U+0000, so the mask cannot match.
    const searchedText = counterpart.includes(passage)
      ? text.replaceAll(counterpart, '\0'.repeat(counterpart.length))
      : text;

    const occurrences: Occurrence[] = [];
    let start = searchedText.indexOf(passage);
    while (start >= 0) {
      const end = start + passage.length;
      occurrences.push({ address, textBefore: text.slice(0, start), textAfter: text.slice(end) });
      start = searchedText.indexOf(passage, end);
    }
    return occurrences;
  });
}
