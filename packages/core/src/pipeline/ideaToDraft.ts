import { createBlankContent } from '../drafts/draftContent.ts';
import type { BuildInputs, OutputType } from '../generation/build.ts';
import { deriveTopic } from '../generation/topic.ts';
import type { Platform } from '../platforms.ts';
import type { DraftContent } from '../records/draft.ts';
import type { Idea } from '../records/idea.ts';

/** The form in which an outline works best on each platform. */
const OUTPUT_TYPES_BY_PLATFORM: Record<Platform, OutputType[]> = {
  instagram: ['hook', 'caption', 'carousel'],
  tiktok: ['hook', 'caption', 'script'],
  youtube: ['hook', 'caption', 'script'],
  linkedin: ['hook', 'caption'],
};

export function buildIdeaInputs(
  { rawText, title, angle, outline }: Idea,
  platform: Platform,
): BuildInputs {
  return {
    topic: deriveTopic([title ?? '', rawText, angle ?? '', ...outline]),
    outputTypes: OUTPUT_TYPES_BY_PLATFORM[platform],
    sourceIdea: { rawText, title, angle, outline },
  };
}

/** The draft that is offered when `build` cannot run: the idea's own text, ready to be written out. */
export function convertOutline({ title, angle, outline }: Idea, platform: Platform): DraftContent {
  const body = [angle, ...outline].filter(Boolean).join('\n\n');
  return { ...createBlankContent(platform), hook: title ?? '', body };
}
