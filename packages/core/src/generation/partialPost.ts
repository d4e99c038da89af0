import type { PartialOutput } from '../api/generation.ts';
import { MAX_SECTION_SECONDS, MAX_SLIDE_COUNT } from '../records/draft.ts';

import { type BuildOutput, MAX_HOOK_COUNT } from './build.ts';

/** The fields that `build` and `ig_lab` both write, and the index of the selected hook. */
export interface PostParts extends Omit<BuildOutput, 'script'> {
  hookIndex: number;
}

export function listWrittenTexts(texts: (string | undefined)[] = []): string[] {
  return texts.flatMap((text) => (text ? [text] : []));
}

export function clampSeconds(seconds = 0): number {
  return Math.min(Math.max(Math.round(seconds), 0), MAX_SECTION_SECONDS);
}

/**
 * Fills the missing fields of `partial` with empty values. The server does not validate a partial
 * output, and the creator may keep one, so the limits of a draft are applied here.
 */
export function completePostParts(partial: PartialOutput<PostParts>, hookIndex = 0): PostParts {
  const hooks = listWrittenTexts(partial.hooks).slice(0, MAX_HOOK_COUNT);

  return {
    hooks,
    hookIndex: hookIndex < hooks.length ? hookIndex : 0,
    caption: partial.caption ?? '',
    cta: partial.cta ?? '',
    slides: (partial.slides ?? [])
      .map((slide) => ({ heading: slide?.heading ?? '', text: slide?.text ?? '' }))
      .filter(({ heading, text }) => heading || text)
      .slice(0, MAX_SLIDE_COUNT),
  };
}
