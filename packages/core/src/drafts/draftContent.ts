import type { Platform } from '../platforms.ts';
import type { DraftContent } from '../records/draft.ts';
import { truncateText } from '../text/storableText.ts';

const MAX_TITLE_LENGTH = 200;
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

export function createBlankContent(platform: Platform): DraftContent {
  return { platform, hook: '', body: '', slides: [], script: [], cta: '' };
}

/** Every text field of a draft, in the editor's order. */
export function listDraftTexts({ hook, body, cta, slides, script }: DraftContent): string[] {
  return [
    hook,
    body,
    cta,
    ...slides.flatMap((slide) => [slide.heading, slide.text]),
    ...script.flatMap((section) => [section.label, section.text]),
  ];
}

export function isDraftBlank(content: DraftContent): boolean {
  return listDraftTexts(content).every((text) => text.trim() === '');
}

/** The first line of text in a draft, which names it in lists and reminders. */
export function getDraftTitle(content: DraftContent): string {
  const firstText = listDraftTexts(content).find((text) => text.trim() !== '');
  const firstLine = firstText?.trim().split('\n', 1)[0];
  return firstLine === undefined ? 'Untitled draft' : truncateText(firstLine, MAX_TITLE_LENGTH);
}

/**
 * 32-bit FNV-1a of the content. Audits store it, so the serialization below is a stored format.
 * It uses arrays because PostgreSQL's jsonb does not keep the order of object keys.
 */
export function hashDraftContent(content: DraftContent): string {
  const sectionSeconds = content.script.map((section) => section.seconds);
  const serialized = JSON.stringify([content.platform, listDraftTexts(content), sectionSeconds]);

  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < serialized.length; index += 1) {
    hash = Math.imul(hash ^ serialized.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(16);
}
