import { listDraftTexts } from '../../drafts/draftContent.ts';
import type { DraftContent } from '../../records/draft.ts';
import { splitPlaceholders } from '../../text/placeholders.ts';
import { countEnglishWords } from '../language.ts';
import { formatList, quoteText } from '../messageText.ts';
import { isPlaceholderName } from '../placeholderNames.ts';
import type { Tip } from '../tip.ts';

const CONTEXT_LENGTH = 40;
const SHORT_PHRASE_PATTERN = /^[a-z][a-z/-]+(?: [a-z/-]+){0,2}$/;
// Asides, disclosures, and the words that an editor inserts in a quotation
const ANNOTATION_PATTERN =
  /^(?:sic|pause|laughs|sighs?|checks|redacted|ad|affiliate|gifted|paid|sponsored|the|our|my|his|her|their)\b/;

/** Whether the bracketed `name` takes the position of a noun in an English sentence. */
function isInsideSentence(name: string, textBefore = '', textAfter = ''): boolean {
  if (!SHORT_PHRASE_PATTERN.test(name) || ANNOTATION_PATTERN.test(name)) return false;

  const prefix = textBefore.slice(-CONTEXT_LENGTH);
  const suffix = textAfter.slice(0, CONTEXT_LENGTH);
  const isInline = /[\w,] $/.test(prefix) && /^(?: \w|[.,:?!])/.test(suffix);
  const isQuoted = prefix.lastIndexOf('“') > prefix.lastIndexOf('”');
  return isInline && !isQuoted && countEnglishWords(prefix + name + suffix) > 0;
}

/**
 * Brackets also hold labels ("[AD]", "[4K]"), keyword lists and headings, so bracketed text counts
 * only if its name or its position marks it as a placeholder.
 */
function listPostPlaceholders(text: string): string[] {
  return splitPlaceholders(text)
    .filter(
      ({ text: name, isPlaceholder }, index, segments) =>
        isPlaceholder &&
        (isPlaceholderName(name) ||
          isInsideSentence(name, segments[index - 1]?.text, segments[index + 1]?.text)),
    )
    .map((segment) => segment.text);
}

/** Position is ignored, because a stage direction such as "[beat]" can interrupt a sentence. */
function listScriptPlaceholders(text: string): string[] {
  return splitPlaceholders(text)
    .filter((segment) => segment.isPlaceholder && isPlaceholderName(segment.text))
    .map((segment) => segment.text);
}

export function findUnfilledPlaceholder(content: DraftContent): Tip | null {
  const names = new Set([
    ...listDraftTexts({ ...content, script: [] }).flatMap(listPostPlaceholders),
    ...content.script.flatMap((section) => listScriptPlaceholders(section.text)),
  ]);
  if (names.size === 0) return null;

  return {
    kind: 'unfilledPlaceholder',
    summary: 'a blank to fill in',
    message: `You still need to fill in ${formatList([...names], (name) => quoteText(`[${name}]`))}.`,
  };
}
