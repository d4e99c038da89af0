import * as z from 'zod';

import { platformSchema } from '../platforms.ts';
import { type Bounds, createTextSchema, fieldTextSchema } from '../text/storableText.ts';

import { recordFields, timestampSchema } from './recordFields.ts';

export const LIBRARY_KINDS = ['hook', 'framework', 'strategy', 'title', 'thumbnail'] as const;
export type LibraryKind = (typeof LIBRARY_KINDS)[number];

export const MAX_LIBRARY_TAG_COUNT = 20;
export const LIBRARY_TAG_LENGTH: Bounds = { min: 1, max: 40 };

export const libraryItemSchema = z.object({
  ...recordFields,
  kind: z.enum(LIBRARY_KINDS),
  text: fieldTextSchema,
  tags: z.array(createTextSchema(LIBRARY_TAG_LENGTH)).max(MAX_LIBRARY_TAG_COUNT),
  platform: platformSchema.nullable(),
  isConflictCopy: z.boolean(),
  createdAt: timestampSchema,
});
export type LibraryItem = z.infer<typeof libraryItemSchema>;
