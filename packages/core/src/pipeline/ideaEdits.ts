import { type Idea, MAX_OUTLINE_POINT_COUNT } from '../records/idea.ts';

/** Editing the raw text of a Structured idea returns it to Raw. Other stages are kept. */
export function editRawText({ stage }: Idea, rawText: string): Pick<Idea, 'rawText' | 'stage'> {
  return { rawText, stage: stage === 'structured' ? 'raw' : stage };
}

/** One point a line. Lines beyond the limit stay in the last point, so that no text is dropped. */
export function editOutlineText(text: string): Pick<Idea, 'outline'> {
  const lines = text.split('\n');
  const lastPointLines = lines.splice(MAX_OUTLINE_POINT_COUNT - 1);
  return { outline: lastPointLines.length > 0 ? [...lines, lastPointLines.join('\n')] : lines };
}
