import * as z from 'zod';

import { type Bounds, createTextSchema } from '../text/storableText.ts';

import { idSchema, recordFields, timestampSchema } from './recordFields.ts';

export const KEYWORD_LENGTH: Bounds = { min: 2, max: 40 };

export const watchItemSchema = z
  .object({
    ...recordFields,
    kind: z.enum(['trend', 'keyword']),
    trendId: idSchema.nullable(),
    keyword: createTextSchema(KEYWORD_LENGTH).nullable(),
    createdAt: timestampSchema,
  })
  .refine(
    ({ kind, trendId, keyword }) => (kind === 'trend' ? trendId : keyword) !== null,
    'kind "trend" requires trendId, and kind "keyword" requires keyword',
  );
export type WatchItem = z.infer<typeof watchItemSchema>;
