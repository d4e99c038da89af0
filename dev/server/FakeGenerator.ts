import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import type { GenerationTask } from '@creator-planner/core/api/generation';
import { type BuildOutput, buildOutputSchema } from '@creator-planner/core/generation/build';
import type { IgLabInputs, IgLabOutput } from '@creator-planner/core/generation/igLab';
import type { StructureOutput } from '@creator-planner/core/generation/structure';
import type { YtLabInputs, YtLabOutput } from '@creator-planner/core/generation/ytLab';
import type { Assessment } from '@creator-planner/core/records/audit';
import type { DraftContent } from '@creator-planner/core/records/draft';
import {
  completeBuildOutput,
  listWrittenFields,
} from '@creator-planner/server/generation/buildFields';
import {
  type BuildRequest,
  type CallOptions,
  type FailureCode,
  GenerationError,
  type Generator,
  type StructureRequest,
} from '@creator-planner/server/generation/generator';

import {
  REVISED_SAMPLE_POST,
  SAMPLE_ASSESSMENT,
  SAMPLE_HASHTAGS,
  SAMPLE_POST,
  SAMPLE_SHOTS,
  SAMPLE_STRUCTURE,
  SAMPLE_YT_LAB,
} from './sampleOutputs.ts';

/** About 30 words a second, the pace of a hosted model. */
const DEFAULT_CHUNK_DELAY_MS = 35;
const PAUSE_FRACTION = 0.6;

/** The successive states of `value` as it is written word by word. */
function listPartialValues(value: unknown): unknown[] {
  if (typeof value === 'string') {
    return value.split(' ').map((_word, index, words) => words.slice(0, index + 1).join(' '));
  }
  if (Array.isArray(value)) return listPartialObjects(value).map(Object.values);
  return typeof value === 'object' && value !== null ? listPartialObjects(value) : [value];
}

function listPartialObjects(output: object): object[] {
  return Object.entries(output).flatMap(([key, value], index, entries) => {
    const completeFields = Object.fromEntries(entries.slice(0, index));
    return listPartialValues(value).map((partial) => ({ ...completeFields, [key]: partial }));
  });
}

/** Streams fixed output for each task instead of calling a model. */
export class FakeGenerator implements Generator {
  readonly isSample = true;
  /** `inputs` is the method's first argument, so for `audit` it is the draft's content. */
  readonly calls: { task: GenerationTask; inputs: object }[] = [];
  readonly #chunkDelayMs: number;
  readonly #events = new EventEmitter().setMaxListeners(Infinity);
  readonly #failureCodes: FailureCode[] = [];
  #shouldPauseNextCall = false;

  constructor({ chunkDelayMs = DEFAULT_CHUNK_DELAY_MS }: { chunkDelayMs?: number } = {}) {
    this.#chunkDelayMs = chunkDelayMs;
  }

  /** Fails the next generation. `unparseable` fails two calls, because the server retries it. */
  failNextCall(code: FailureCode): void {
    this.#failureCodes.push(code);
    if (code === 'unparseable') this.#failureCodes.push(code);
  }

  /** Makes the next call stream part of its output, then wait for an abort or `resumeCall`. */
  pauseNextCall(): void {
    this.#shouldPauseNextCall = true;
  }

  resumeCall(): void {
    this.#shouldPauseNextCall = false;
    this.#events.emit('resume');
  }

  async build(request: BuildRequest, options: CallOptions): Promise<BuildOutput> {
    const current = request.revision?.current;
    const entries = listWrittenFields(request).map((field) => {
      // Repeated revisions alternate between the two variants.
      const isRevised = current && !isDeepStrictEqual(current[field], REVISED_SAMPLE_POST[field]);
      return [field, isRevised ? REVISED_SAMPLE_POST[field] : SAMPLE_POST[field]];
    });

    const fields = await this.#streamOutput('build', request, Object.fromEntries(entries), options);
    return buildOutputSchema.parse(completeBuildOutput(request, fields));
  }

  structure(request: StructureRequest, options: CallOptions): Promise<StructureOutput> {
    return this.#streamOutput('structure', request, SAMPLE_STRUCTURE, options);
  }

  audit(draft: DraftContent, options: CallOptions): Promise<Assessment> {
    return this.#streamOutput('audit', draft, SAMPLE_ASSESSMENT, options);
  }

  igLab(inputs: IgLabInputs, options: CallOptions): Promise<IgLabOutput> {
    const output: IgLabOutput = {
      hooks: SAMPLE_POST.hooks,
      caption: SAMPLE_POST.caption,
      cta: SAMPLE_POST.cta,
      hashtags: SAMPLE_HASHTAGS,
      slides: inputs.format === 'carousel' ? SAMPLE_POST.slides : [],
      shots: SAMPLE_SHOTS[inputs.format],
    };
    return this.#streamOutput('ig_lab', inputs, output, options);
  }

  ytLab(inputs: YtLabInputs, options: CallOptions): Promise<YtLabOutput> {
    return this.#streamOutput('yt_lab', inputs, SAMPLE_YT_LAB, options);
  }

  async #streamOutput<Output extends object>(
    task: GenerationTask,
    inputs: object,
    output: Output,
    options: CallOptions,
  ): Promise<Output> {
    this.calls.push({ task, inputs });
    const failureCode = this.#failureCodes.shift();
    if (failureCode) throw new GenerationError(failureCode);

    const partials = listPartialObjects(output);
    if (this.#shouldPauseNextCall) {
      this.#shouldPauseNextCall = false;
      const leadingPartials = partials.splice(0, Math.ceil(partials.length * PAUSE_FRACTION));
      await Promise.all([
        once(this.#events, 'resume', { signal: options.signal }),
        this.#sendPartials(leadingPartials, options),
      ]);
    }
    await this.#sendPartials(partials, options);
    return output;
  }

  async #sendPartials(partials: object[], { signal, onPartial }: CallOptions): Promise<void> {
    for (const partial of partials) {
      if (this.#chunkDelayMs > 0) await setTimeout(this.#chunkDelayMs, undefined, { signal });
      onPartial(partial);
    }
  }
}
