import * as z from 'zod';

import { fieldTextSchema } from '../text/storableText.ts';

import { GENERATION_TASKS } from './generation.ts';

export const REPORT_REASONS = ['offensive', 'harmful', 'misleading', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** A creator's complaint about generated output, stored for the operator. */
export const reportRequestSchema = z.object({
  task: z.enum(GENERATION_TASKS),
  reason: z.enum(REPORT_REASONS),
  content: fieldTextSchema.min(1),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;
