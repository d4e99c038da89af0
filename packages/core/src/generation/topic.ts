import * as z from 'zod';

import { type Bounds, createTextSchema, truncateText } from '../text/storableText.ts';

export const TOPIC_LENGTH: Bounds = { min: 3, max: 200 };

export const topicSchema = z.string().trim().pipe(createTextSchema(TOPIC_LENGTH));

/** The first of `texts` that is long enough for a topic, cut to the limit. Empty if none is. */
export function deriveTopic(texts: string[]): string {
  const text = texts.find((candidate) => candidate.trim().length >= TOPIC_LENGTH.min) ?? '';
  return truncateText(text.trim(), TOPIC_LENGTH.max);
}
