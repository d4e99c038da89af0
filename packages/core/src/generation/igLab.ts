import * as z from 'zod';

import { MAX_SCRIPT_SECTION_COUNT, scriptSectionSchema } from '../records/draft.ts';
import { fieldTextSchema } from '../text/storableText.ts';

import { buildOutputSchema } from './build.ts';
import { topicSchema } from './topic.ts';

export const INSTAGRAM_FORMATS = ['reel', 'carousel', 'single_image'] as const;
export type InstagramFormat = (typeof INSTAGRAM_FORMATS)[number];

export const MAX_LAB_HASHTAG_COUNT = 30;

export const igLabInputsSchema = z.object({
  topic: topicSchema,
  format: z.enum(INSTAGRAM_FORMATS),
});
export type IgLabInputs = z.infer<typeof igLabInputsSchema>;

const shotSchema = z.object({
  /** What the camera shows. */
  visual: fieldTextSchema,
  /** The words spoken or displayed during the shot. May be empty. */
  text: fieldTextSchema,
  /** 0 for a still image. */
  seconds: scriptSectionSchema.shape.seconds,
});
export type Shot = z.infer<typeof shotSchema>;

export const igLabOutputSchema = z.object({
  hooks: buildOutputSchema.shape.hooks,
  /** Without hashtags. */
  caption: fieldTextSchema,
  cta: fieldTextSchema,
  /** Best first, each with its leading `#`. */
  hashtags: z.array(fieldTextSchema).max(MAX_LAB_HASHTAG_COUNT),
  shots: z.array(shotSchema).min(1).max(MAX_SCRIPT_SECTION_COUNT),
  /** Empty unless the format is `carousel`. */
  slides: buildOutputSchema.shape.slides,
});
export type IgLabOutput = z.infer<typeof igLabOutputSchema>;
