import type { GenerationErrorCode } from '@creator-planner/core/api/generation';
import type { BuildInputs, BuildOutput } from '@creator-planner/core/generation/build';
import type { IgLabInputs, IgLabOutput } from '@creator-planner/core/generation/igLab';
import type { StructureInputs, StructureOutput } from '@creator-planner/core/generation/structure';
import type { YtLabInputs, YtLabOutput } from '@creator-planner/core/generation/ytLab';
import type { Platform } from '@creator-planner/core/platforms';
import type { Assessment } from '@creator-planner/core/records/audit';
import type { DraftContent } from '@creator-planner/core/records/draft';

/** What a generator is told about the requesting creator. */
export interface Creator {
  /** Null until the profile has been pushed. */
  niche: string | null;
  platforms: Platform[];
  /** Newest first. */
  voiceSamples: string[];
}

export interface CallOptions {
  creator: Creator;
  /** The call must reject once this aborts. */
  signal: AbortSignal;
  /** Receives the whole output so far, each time it grows. */
  onPartial: (output: object) => void;
}

export type BuildRequest = BuildInputs & { platform: Platform };
export type StructureRequest = StructureInputs & { platform: Platform | null };

/** Each method makes one model call. It resolves with valid output or rejects, and never retries. */
export interface Generator {
  /** Whether the output is fixed text, which the app labels as a sample. */
  readonly isSample: boolean;
  build(request: BuildRequest, options: CallOptions): Promise<BuildOutput>;
  structure(request: StructureRequest, options: CallOptions): Promise<StructureOutput>;
  audit(draft: DraftContent, options: CallOptions): Promise<Assessment>;
  igLab(inputs: IgLabInputs, options: CallOptions): Promise<IgLabOutput>;
  ytLab(inputs: YtLabInputs, options: CallOptions): Promise<YtLabOutput>;
}

export type FailureCode = Exclude<GenerationErrorCode, 'limit_reached'>;

/** A failed call. Any other error that a generator throws is reported as `unavailable`. */
export class GenerationError extends Error {
  readonly code: FailureCode;
  readonly providerStatusCode: number | undefined;

  constructor(code: FailureCode, providerStatusCode?: number) {
    super(`Generation failed with code ${code}`);
    this.name = 'GenerationError';
    this.code = code;
    this.providerStatusCode = providerStatusCode;
  }
}
