import * as z from 'zod';

import { createTextSchema, fieldTextSchema } from '../text/storableText.ts';

import { topicSchema } from './topic.ts';

export const MAX_LAB_TITLE_LENGTH = 70;
export const MAX_OVERLAY_WORD_COUNT = 4;
export const TITLE_COUNT = { min: 5, max: 10 };
export const THUMBNAIL_COUNT = { min: 3, max: 5 };

export const EMOTIONS = [
  'surprise',
  'joy',
  'curiosity',
  'determination',
  'frustration',
  'worry',
  'calm',
] as const;
export type Emotion = (typeof EMOTIONS)[number];

export const ytLabInputsSchema = z.object({ topic: topicSchema });
export type YtLabInputs = z.infer<typeof ytLabInputsSchema>;

const thumbnailConceptSchema = z.object({
  subject: fieldTextSchema,
  overlayText: fieldTextSchema,
  emotion: z.enum(EMOTIONS),
});
export type ThumbnailConcept = z.infer<typeof thumbnailConceptSchema>;

export const ytLabOutputSchema = z.object({
  titles: z
    .array(createTextSchema({ min: 1, max: MAX_LAB_TITLE_LENGTH }))
    .min(TITLE_COUNT.min)
    .max(TITLE_COUNT.max),
  thumbnails: z.array(thumbnailConceptSchema).min(THUMBNAIL_COUNT.min).max(THUMBNAIL_COUNT.max),
});
export type YtLabOutput = z.infer<typeof ytLabOutputSchema>;
