import { listDraftTexts } from '../drafts/draftContent.ts';
import type { Platform } from '../platforms.ts';
import type { DraftContent } from '../records/draft.ts';

import type { BuildInputs, OutputType } from './build.ts';
import { deriveTopic } from './topic.ts';

/** Video platforms get a script. Elsewhere the post keeps its form, where the platform has it. */
function getMediaTypes({ slides, script }: DraftContent, platform: Platform): OutputType[] {
  if (platform === 'tiktok' || platform === 'youtube') return ['script'];
  if (slides.length > 0) return ['carousel'];
  return platform === 'instagram' && script.length > 0 ? ['script'] : [];
}

export function canAdaptDraft(source: DraftContent): boolean {
  return deriveTopic(listDraftTexts(source)) !== '';
}

export function buildAdaptationInputs(source: DraftContent, platform: Platform): BuildInputs {
  return {
    topic: deriveTopic(listDraftTexts(source)),
    outputTypes: ['hook', 'caption', ...getMediaTypes(source, platform)],
    sourceDraft: source,
  };
}
