import * as z from 'zod';

import { platformSchema } from '../platforms.ts';
import { type Bounds, fieldTextSchema } from '../text/storableText.ts';

import { idSchema, recordFields, timestampSchema } from './recordFields.ts';

/** Limits the Add and Structure actions. Longer text is still stored. */
export const IDEA_LENGTH: Bounds = { min: 1, max: 2_000 };
export const MAX_OUTLINE_POINT_COUNT = 20;

export const IDEA_STAGES = ['raw', 'structured', 'ready'] as const;
export type IdeaStage = (typeof IDEA_STAGES)[number];

export const ideaSchema = z.object({
  ...recordFields,
  rawText: fieldTextSchema,
  stage: z.enum(IDEA_STAGES),
  title: fieldTextSchema.nullable(),
  angle: fieldTextSchema.nullable(),
  outline: z.array(fieldTextSchema).max(MAX_OUTLINE_POINT_COUNT),
  suggestedPlatform: platformSchema.nullable(),
  draftId: idSchema.nullable(),
  isConflictCopy: z.boolean(),
  createdAt: timestampSchema,
});
export type Idea = z.infer<typeof ideaSchema>;
