import type { Trend, TrendFormat } from '../api/trends.ts';
import { truncateText } from '../text/storableText.ts';

import type { OutputType } from './build.ts';
import { TOPIC_LENGTH } from './topic.ts';

/** The output types that a post in each format consists of. */
export const FORMAT_OUTPUT_TYPES: Record<TrendFormat, OutputType[]> = {
  reel: ['hook', 'caption', 'script'],
  short: ['hook', 'caption', 'script'],
  long_video: ['hook', 'caption', 'script'],
  carousel: ['hook', 'caption', 'carousel'],
  text_post: ['hook', 'caption'],
  thread: ['hook', 'caption'],
};

export function getTrendTopic({ title }: Pick<Trend, 'title'>): string {
  return truncateText(title, TOPIC_LENGTH.max);
}
