import type { Platform } from '../platforms.ts';
import type { DraftContent } from '../records/draft.ts';

import type { BuildOutput } from './build.ts';

/** Assembles the content of a draft from a `build` result, with the hook at `hookIndex`. */
export function convertBuildOutput(
  { hooks, caption, cta, slides, script }: BuildOutput,
  platform: Platform,
  hookIndex = 0,
): DraftContent {
  return { platform, hook: hooks[hookIndex] ?? '', body: caption, cta, slides, script };
}
