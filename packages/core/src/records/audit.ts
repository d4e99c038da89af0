import * as z from 'zod';

import { fieldTextSchema } from '../text/storableText.ts';

import { idSchema, recordFields, timestampSchema } from './recordFields.ts';

export const AUDIT_AREAS = ['hook', 'clarity', 'retention', 'cta', 'platformFit'] as const;
export type AuditArea = (typeof AUDIT_AREAS)[number];
export type SubScores = Record<AuditArea, number>;

export const MAX_SUB_SCORE = 20;
const subScoreSchema = z.int().min(0).max(MAX_SUB_SCORE);

const improvementSchema = z.object({
  area: z.enum(AUDIT_AREAS),
  text: fieldTextSchema,
  /** The exact passage that `suggestedEdit` replaces. */
  originalText: fieldTextSchema.nullish(),
  suggestedEdit: fieldTextSchema,
});
export type Improvement = z.infer<typeof improvementSchema>;

/** The part of an audit that the model writes. */
export const assessmentSchema = z.object({
  hook: subScoreSchema,
  clarity: subScoreSchema,
  retention: subScoreSchema,
  cta: subScoreSchema,
  platformFit: subScoreSchema,
  improvements: z.array(improvementSchema),
});
export type Assessment = z.infer<typeof assessmentSchema>;

export const auditSchema = z.object({
  ...recordFields,
  ...assessmentSchema.shape,
  draftId: idSchema,
  creatorScore: z.int().min(0).max(100),
  /** `hashDraftContent` of the draft as it was audited. */
  contentHash: z.string(),
  isSample: z.boolean(),
  createdAt: timestampSchema,
});
export type Audit = z.infer<typeof auditSchema>;
