import { buildScriptText, buildSlidesText } from '@creator-planner/core/drafts/postText';
import {
  type DraftContent,
  MAX_SCRIPT_SECTION_COUNT,
  MAX_SLIDE_COUNT,
  type ScriptSection,
  type Slide,
} from '@creator-planner/core/records/draft';

export type DraftItem = Slide | ScriptSection;

/** Describes one of a draft's two ordered lists. */
export interface ItemList {
  field: 'slides' | 'script';
  title: string;
  itemName: string;
  maxCount: number;
  blankItem: DraftItem;
  buildText: (content: DraftContent) => string;
}

export const SLIDE_LIST: ItemList = {
  field: 'slides',
  title: 'Slides',
  itemName: 'slide',
  maxCount: MAX_SLIDE_COUNT,
  blankItem: { heading: '', text: '' },
  buildText: ({ slides }) => buildSlidesText(slides),
};

export const SECTION_LIST: ItemList = {
  field: 'script',
  title: 'Script',
  itemName: 'section',
  maxCount: MAX_SCRIPT_SECTION_COUNT,
  blankItem: { label: '', text: '', seconds: 0 },
  buildText: ({ script }) => buildScriptText(script),
};

/** The changes to `content` that add a blank item at the end of `list`, unless it is full. */
export function appendBlankItem(content: DraftContent, list: ItemList): Partial<DraftContent> {
  return { [list.field]: [...content[list.field], list.blankItem].slice(0, list.maxCount) };
}

export function isListBlank(content: DraftContent, list: ItemList): boolean {
  return content[list.field].every((item) =>
    Object.values(item).every((value) => typeof value !== 'string' || value.trim() === ''),
  );
}
