import * as z from 'zod';

import { trendFormatSchema } from '../api/trends.ts';
import { draftContentSchema } from '../records/draft.ts';
import { ideaSchema } from '../records/idea.ts';
import { type Bounds, createTextSchema, fieldTextSchema } from '../text/storableText.ts';

import { topicSchema } from './topic.ts';

export const OUTPUT_TYPES = ['hook', 'caption', 'carousel', 'script'] as const;
export type OutputType = (typeof OUTPUT_TYPES)[number];

export const TONES = ['my_voice', 'playful', 'expert', 'bold', 'warm', 'story'] as const;
export type Tone = (typeof TONES)[number];

export const MAX_HOOK_COUNT = 5;
export const INSTRUCTION_LENGTH: Bounds = { min: 0, max: 200 };

/** `slides` and `script` are empty unless requested. The other fields are always written. */
export const buildOutputSchema = z.object({
  hooks: z.array(fieldTextSchema).min(1).max(MAX_HOOK_COUNT),
  caption: fieldTextSchema,
  cta: fieldTextSchema,
  slides: draftContentSchema.shape.slides,
  script: draftContentSchema.shape.script,
});
export type BuildOutput = z.infer<typeof buildOutputSchema>;

export const buildInputsSchema = z.object({
  topic: topicSchema,
  outputTypes: z.array(z.enum(OUTPUT_TYPES)).min(1).max(OUTPUT_TYPES.length),
  /** If absent, the post keeps the tone of `sourceIdea`, `sourceDraft` or the voice samples. */
  tone: z.enum(TONES).optional(),
  trend: z
    .object({
      title: fieldTextSchema,
      format: trendFormatSchema,
      summary: fieldTextSchema,
      hookPattern: fieldTextSchema,
    })
    .optional(),
  /** A Library hook or framework for the post to follow. */
  template: z.object({ kind: z.enum(['hook', 'framework']), text: fieldTextSchema }).optional(),
  /** The Pipeline idea to write out. */
  sourceIdea: ideaSchema
    .pick({ rawText: true, title: true, angle: true, outline: true })
    .optional(),
  /** A draft for another platform to adapt. */
  sourceDraft: draftContentSchema.optional(),
  /** Regenerates the types in `outputTypes` so that they fit the rest of `current`. */
  revision: z
    .object({ current: buildOutputSchema, instruction: createTextSchema(INSTRUCTION_LENGTH) })
    .optional(),
});
export type BuildInputs = z.infer<typeof buildInputsSchema>;
