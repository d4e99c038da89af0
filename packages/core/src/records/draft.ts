import * as z from 'zod';

import { platformSchema } from '../platforms.ts';
import { fieldTextSchema } from '../text/storableText.ts';

import { idSchema, recordFields } from './recordFields.ts';

export const MAX_SLIDE_COUNT = 10;
export const MAX_SCRIPT_SECTION_COUNT = 50;
export const MAX_SECTION_SECONDS = 3_600;

const slideSchema = z.object({ heading: fieldTextSchema, text: fieldTextSchema });
export type Slide = z.infer<typeof slideSchema>;

export const scriptSectionSchema = z.object({
  label: fieldTextSchema,
  text: fieldTextSchema,
  seconds: z.int().min(0).max(MAX_SECTION_SECONDS),
});
export type ScriptSection = z.infer<typeof scriptSectionSchema>;

/** The part of a draft that the creator edits and an audit reads. */
export const draftContentSchema = z.object({
  platform: platformSchema,
  hook: fieldTextSchema,
  body: fieldTextSchema,
  slides: z.array(slideSchema).max(MAX_SLIDE_COUNT),
  script: z.array(scriptSectionSchema).max(MAX_SCRIPT_SECTION_COUNT),
  cta: fieldTextSchema,
});
export type DraftContent = z.infer<typeof draftContentSchema>;

/** `status` and `lastScore` are derived and never synced: see `drafts/derivedFields.ts`. */
export const draftSchema = z.object({
  ...recordFields,
  ...draftContentSchema.shape,
  sourceTrendId: idSchema.nullable(),
  sourceIdeaId: idSchema.nullable(),
  isConflictCopy: z.boolean(),
});
export type Draft = z.infer<typeof draftSchema>;
