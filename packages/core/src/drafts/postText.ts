import type { DraftContent, ScriptSection, Slide } from '../records/draft.ts';
import { HASHTAG_PATTERN } from '../text/hashtagPattern.ts';

export type PostFields = Pick<DraftContent, 'platform' | 'hook' | 'body' | 'cta'>;

export interface PostText {
  /** The video title on YouTube, and null on other platforms. */
  title: string | null;
  /** The caption, or the description on YouTube. */
  text: string;
}

const ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]/u;
const HASHTAG_WORD_PATTERN = new RegExp(`^[^\\p{L}\\p{N}#]*${HASHTAG_PATTERN.source}`, 'u');

function joinParagraphs(paragraphs: string[]): string {
  return paragraphs
    .map((paragraph) => paragraph.trim())
    .filter(Boolean)
    .join('\n\n');
}

/** Emoji and punctuation are prose on a line of their own, but not beside hashtags. */
function hasProse(line: string): boolean {
  if (!ALPHANUMERIC_PATTERN.test(line)) return line.trim() !== '';

  return line
    .split(/\s+/)
    .some((word) => ALPHANUMERIC_PATTERN.test(word) && !HASHTAG_WORD_PATTERN.test(word));
}

/** Separates the trailing lines of `body` that hold only hashtags. */
export function splitHashtagBlock(body: string): { prose: string; hashtagBlock: string } {
  const lines = body.split('\n');
  const blockIndex = lines.findLastIndex(hasProse) + 1;
  return {
    prose: lines.slice(0, blockIndex).join('\n'),
    hashtagBlock: lines.slice(blockIndex).join('\n').trim(),
  };
}

/** Adds `paragraph` at the end of `body`, before its trailing hashtag block. */
export function appendParagraph(body: string, paragraph: string): string {
  const { prose, hashtagBlock } = splitHashtagBlock(body);
  return joinParagraphs([prose, paragraph, hashtagBlock]);
}

/** The one source of the text that the counter, the preview, Copy and Share use. */
export function buildPostText({ platform, hook, body, cta }: PostFields): PostText {
  const description = appendParagraph(body, cta);
  if (platform === 'youtube') return { title: hook.trim(), text: description };
  return { title: null, text: joinParagraphs([hook, description]) };
}

/** The post as one string, with a YouTube title as its first paragraph. */
export function buildFullPostText(fields: PostFields): string {
  const { title, text } = buildPostText(fields);
  return joinParagraphs([title ?? '', text]);
}

export function buildSlidesText(slides: readonly Slide[]): string {
  return joinParagraphs(slides.map(({ heading, text }) => `${heading}\n${text}`));
}

export function buildScriptText(script: readonly ScriptSection[]): string {
  return joinParagraphs(
    script.map(({ label, text, seconds }) => `${label} (${seconds} s)\n${text}`),
  );
}
