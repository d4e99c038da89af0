import { splitHashtagBlock } from '@creator-planner/core/drafts/postText';
import { MAX_LAB_HASHTAG_COUNT } from '@creator-planner/core/generation/igLab';
import {
  MAX_OVERLAY_WORD_COUNT,
  THUMBNAIL_COUNT,
  type ThumbnailConcept,
} from '@creator-planner/core/generation/ytLab';
import { countWords, getSpokenSeconds } from '@creator-planner/core/script/scriptTiming';

// Hashtags after the punctuation or emoji that ends the last sentence.
const TRAILING_HASHTAGS_PATTERN = /(?<=[^\p{L}\p{N}\s])(?: +#\p{L}[\p{L}\p{M}\p{N}_]*)+$/u;

/** Keeps the first of the texts that differ only in case. */
function removeDuplicates(texts: string[]): string[] {
  const keys = texts.map((text) => text.toLowerCase());
  return texts.filter((text, index) => keys.indexOf(text.toLowerCase()) === index);
}

/** Drops empty, overlong and repeated hooks or titles. A cut one would end mid-sentence. */
export function filterOptions(
  texts: string[],
  { maxLength, maxCount }: { maxLength: number; maxCount: number },
): string[] {
  const validTexts = texts.filter((text) => text !== '' && text.length <= maxLength);
  return removeDuplicates(validTexts).slice(0, maxCount);
}

export function filterThumbnails(thumbnails: ThumbnailConcept[]): ThumbnailConcept[] {
  return thumbnails
    .filter(({ subject }) => subject !== '')
    .filter(({ overlayText }) => countWords(overlayText) <= MAX_OVERLAY_WORD_COUNT)
    .slice(0, THUMBNAIL_COUNT.max);
}

/** Gives each hashtag one `#`, and removes the characters at which Instagram would end it. */
export function cleanHashtags(texts: string[]): string[] {
  const hashtags = texts
    .flatMap((text) => text.normalize('NFC').split(/[#,]/))
    .map((name) => name.replace(/[^\p{L}\p{M}\p{N}_]|\p{Variation_Selector}/gu, ''))
    .filter((name) => /\p{L}/u.test(name))
    .map((name) => `#${name}`);
  return removeDuplicates(hashtags).slice(0, MAX_LAB_HASHTAG_COUNT);
}

export function removeTrailingHashtags(caption: string): string {
  return splitHashtagBlock(caption).prose.trim().replace(TRAILING_HASHTAGS_PATTERN, '');
}

/** Models miscount words, so `seconds` is raised to the time that `text` takes to say. */
export function fitSeconds<Section extends { text: string; seconds: number }>(
  section: Section,
): Section {
  const seconds = Math.max(1, Math.round(section.seconds), getSpokenSeconds(section.text));
  return { ...section, seconds };
}
