import type { PartialOutput } from '../api/generation.ts';
import { countWords } from '../script/scriptTiming.ts';
import { capitalizeText } from '../text/capitalizeText.ts';

import { listWrittenTexts } from './partialPost.ts';
import {
  EMOTIONS,
  MAX_LAB_TITLE_LENGTH,
  MAX_OVERLAY_WORD_COUNT,
  THUMBNAIL_COUNT,
  type ThumbnailConcept,
  TITLE_COUNT,
  type YtLabOutput,
} from './ytLab.ts';

/** A `yt_lab` output with the creator's stars. A star names its text, as indexes shift mid-stream. */
export interface VideoIdeas extends YtLabOutput {
  starredTitles: string[];
  /** As `buildThumbnailText` returns them. */
  starredThumbnails: string[];
}

/** A concept as it is copied and saved to the Library. */
export function buildThumbnailText({ subject, overlayText, emotion }: ThumbnailConcept): string {
  return [overlayText && `“${overlayText}”`, subject, capitalizeText(emotion)]
    .filter(Boolean)
    .join(' · ');
}

/** `emotion` is written last, so a concept that has a valid one is complete. */
function listCompleteConcepts(partial: PartialOutput<YtLabOutput>): ThumbnailConcept[] {
  return (partial.thumbnails ?? []).flatMap((concept) => {
    const { subject = '', overlayText = '', emotion } = concept ?? {};
    return emotion && EMOTIONS.includes(emotion) ? [{ subject, overlayText, emotion }] : [];
  });
}

/** Drops overlong titles and overlays from `partial`, as the server does from the final output. */
export function completeVideoIdeas(
  partial: PartialOutput<YtLabOutput>,
  { starredTitles = [], starredThumbnails = [] }: Partial<VideoIdeas> = {},
): VideoIdeas {
  const titles = [...new Set(listWrittenTexts(partial.titles))]
    .filter((title) => title.length <= MAX_LAB_TITLE_LENGTH)
    .slice(0, TITLE_COUNT.max);
  const thumbnails = listCompleteConcepts(partial)
    .filter(({ overlayText }) => countWords(overlayText) <= MAX_OVERLAY_WORD_COUNT)
    .slice(0, THUMBNAIL_COUNT.max);

  return {
    titles,
    thumbnails,
    starredTitles: titles.filter((title) => starredTitles.includes(title)),
    starredThumbnails: thumbnails
      .map(buildThumbnailText)
      .filter((text) => starredThumbnails.includes(text)),
  };
}
