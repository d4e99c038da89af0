import type { PostFields } from '../drafts/postText.ts';
import { splitTextSegments, type TextSegment } from '../preview/textSegments.ts';

export type PostSegments = Record<'hook' | 'body' | 'cta', TextSegment[]>;

/** This scan is most of the time of `findTips`, which therefore shares it between the rules. */
export function splitPostSegments({ hook, body, cta }: PostFields): PostSegments {
  return {
    hook: splitTextSegments(hook),
    body: splitTextSegments(body),
    cta: splitTextSegments(cta),
  };
}
