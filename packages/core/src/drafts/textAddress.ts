import type { Platform } from '../platforms.ts';
import type { DraftContent } from '../records/draft.ts';

/** Identifies one editable text of a draft. */
export type TextAddress =
  | { field: 'hook' | 'body' | 'cta' }
  | { field: 'slides'; index: number; part: 'heading' | 'text' }
  | { field: 'script'; index: number; part: 'label' | 'text' };

/** In the editor's order. */
export function listTextAddresses({ slides, script }: DraftContent): TextAddress[] {
  return [
    { field: 'hook' },
    { field: 'body' },
    { field: 'cta' },
    ...slides.flatMap((_slide, index): TextAddress[] => [
      { field: 'slides', index, part: 'heading' },
      { field: 'slides', index, part: 'text' },
    ]),
    ...script.flatMap((_section, index): TextAddress[] => [
      { field: 'script', index, part: 'label' },
      { field: 'script', index, part: 'text' },
    ]),
  ];
}

/** Returns an empty string for a slide or section that does not exist. */
export function getDraftText(content: DraftContent, address: TextAddress): string {
  if (address.field === 'slides') return content.slides[address.index]?.[address.part] ?? '';
  if (address.field === 'script') return content.script[address.index]?.[address.part] ?? '';
  return content[address.field];
}

/** The changes to `content` that set the text at `address`. */
export function createTextChanges(
  content: DraftContent,
  address: TextAddress,
  text: string,
): Partial<DraftContent> {
  if (!('index' in address)) return { [address.field]: text };

  const items = content[address.field].map((item, index) =>
    index === address.index ? { ...item, [address.part]: text } : item,
  );
  return { [address.field]: items };
}

/** The creator's name for the text at `address`. */
export function getFieldName(address: TextAddress, platform: Platform): string {
  switch (address.field) {
    case 'hook':
      return platform === 'youtube' ? 'Title' : 'Hook';
    case 'body':
      return platform === 'youtube' ? 'Description' : 'Caption';
    case 'cta':
      return 'Call to action';
    case 'slides':
      return `Slide ${address.index + 1}`;
    case 'script':
      return `Script section ${address.index + 1}`;
  }
}
