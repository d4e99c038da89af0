import * as z from 'zod';

import { type Bounds, fieldTextSchema } from '../text/storableText.ts';

import { recordFields, timestampSchema } from './recordFields.ts';

export const MAX_VOICE_SAMPLE_COUNT = 5;
/** Limits the Add action and the part of a sample that enters a prompt. */
export const VOICE_SAMPLE_LENGTH: Bounds = { min: 20, max: 3_000 };

/** A record of its own, so that a concurrent profile edit cannot overwrite a sample. */
export const voiceSampleSchema = z.object({
  ...recordFields,
  text: fieldTextSchema,
  createdAt: timestampSchema,
});
export type VoiceSample = z.infer<typeof voiceSampleSchema>;
