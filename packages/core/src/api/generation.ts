import * as z from 'zod';

import { buildInputsSchema, type BuildOutput } from '../generation/build.ts';
import { igLabInputsSchema, type IgLabOutput } from '../generation/igLab.ts';
import { structureInputsSchema, type StructureOutput } from '../generation/structure.ts';
import { ytLabInputsSchema, type YtLabOutput } from '../generation/ytLab.ts';
import { platformSchema } from '../platforms.ts';
import type { Audit } from '../records/audit.ts';
import { idSchema } from '../records/recordFields.ts';

import type { Usage } from './sync.ts';

export const GENERATION_TASKS = ['build', 'structure', 'audit', 'ig_lab', 'yt_lab'] as const;
export type GenerationTask = (typeof GENERATION_TASKS)[number];

export const generationRequestSchema = z.discriminatedUnion('task', [
  z.object({ task: z.literal('build'), platform: platformSchema, inputs: buildInputsSchema }),
  z.object({
    task: z.literal('structure'),
    platform: platformSchema.nullish(),
    inputs: structureInputsSchema,
  }),
  z.object({
    task: z.literal('audit'),
    platform: platformSchema,
    inputs: z.object({ draftId: idSchema }),
  }),
  z.object({
    task: z.literal('ig_lab'),
    platform: z.literal('instagram'),
    inputs: igLabInputsSchema,
  }),
  z.object({
    task: z.literal('yt_lab'),
    platform: z.literal('youtube'),
    inputs: ytLabInputsSchema,
  }),
]);
export type GenerationRequest = z.infer<typeof generationRequestSchema>;
export type TaskRequest<Task extends GenerationTask> = GenerationRequest & { task: Task };

/** The stored audit with its sync version, so the device can cache it without a pull. */
export interface AuditOutput extends Audit {
  version: number;
}

export interface TaskOutputs {
  build: BuildOutput;
  structure: StructureOutput;
  audit: AuditOutput;
  ig_lab: IgLabOutput;
  yt_lab: YtLabOutput;
}

/** An output while it streams. Any field may be missing, and any string or number incomplete. */
export type PartialOutput<Output> = { [Key in keyof Output]?: PartialOutput<Output[Key]> };

export type GenerationErrorCode =
  | 'busy'
  | 'timeout'
  | 'unparseable'
  | 'refused'
  | 'limit_reached'
  /** The provider failed for another reason, or the deployment reached its daily limit. */
  | 'unavailable';

/** The `data` of one server-sent event. A stream has partials, then one result or one error. */
export type GenerationEvent<Output> =
  | { type: 'partial'; output: PartialOutput<Output>; isSample: boolean }
  | { type: 'result'; output: Output; isSample: boolean; usage: Usage }
  | { type: 'error'; code: GenerationErrorCode; usage: Usage };
