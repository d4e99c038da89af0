import * as z from 'zod';

import { platformSchema } from '../platforms.ts';
import { IDEA_LENGTH, ideaSchema } from '../records/idea.ts';
import { createTextSchema, fieldTextSchema } from '../text/storableText.ts';

export const structureInputsSchema = z.object({ rawText: createTextSchema(IDEA_LENGTH) });
export type StructureInputs = z.infer<typeof structureInputsSchema>;

export const structureOutputSchema = z.object({
  title: fieldTextSchema.min(1),
  angle: fieldTextSchema.min(1),
  outline: ideaSchema.shape.outline.min(1),
  suggestedPlatform: platformSchema,
});
export type StructureOutput = z.infer<typeof structureOutputSchema>;
