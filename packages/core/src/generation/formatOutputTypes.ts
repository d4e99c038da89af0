import type { TrendFormat } from '../api/trends.ts';

import type { OutputType } from './build.ts';

/** The output types that a post in each format consists of. */
export const FORMAT_OUTPUT_TYPES: Record<TrendFormat, OutputType[]> = {
  reel: ['hook', 'caption', 'script'],
  short: ['hook', 'caption', 'script'],
  long_video: ['hook', 'caption', 'script'],
  carousel: ['hook', 'caption', 'carousel'],
  text_post: ['hook', 'caption'],
  thread: ['hook', 'caption'],
};
