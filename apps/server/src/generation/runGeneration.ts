import type { GenerationEvent } from '@creator-planner/core/api/generation';
import type { FastifyBaseLogger } from 'fastify';

import type { ServerContext } from '../context.ts';

import { type CallOptions, type FailureCode, GenerationError } from './generator.ts';
import type { TaskRunner } from './prepareTask.ts';
import { type Charge, refundGeneration } from './quota.ts';

const DEFAULT_TIMEOUT_MS = 30_000;

interface Generation {
  runTask: TaskRunner;
  charge: Charge;
  /** Its `signal` aborts when the creator stops the generation. */
  options: CallOptions;
  log: FastifyBaseLogger;
}

function getFailureCode(error: unknown): FailureCode {
  return error instanceof GenerationError ? error.code : 'unavailable';
}

async function runWithRetry(runTask: TaskRunner, options: CallOptions): Promise<object> {
  try {
    return await runTask(options);
  } catch (error) {
    if (options.signal.aborted || getFailureCode(error) !== 'unparseable') throw error;
    return runTask(options);
  }
}

/** Runs a task within the timeout, and resolves with the final event. It never rejects. */
export async function runGeneration(
  { database, generator, generationTimeoutMs = DEFAULT_TIMEOUT_MS }: ServerContext,
  { runTask, charge, options, log }: Generation,
): Promise<GenerationEvent<object>> {
  const { usage, rejectionCode } = charge;
  if (rejectionCode) return { type: 'error', code: rejectionCode, usage };

  const timeoutSignal = AbortSignal.timeout(generationTimeoutMs);
  const signal = AbortSignal.any([options.signal, timeoutSignal]);
  try {
    const output = await runWithRetry(runTask, { ...options, signal });
    return { type: 'result', output, isSample: generator.isSample, usage };
  } catch (error) {
    const code = timeoutSignal.aborted ? 'timeout' : getFailureCode(error);
    const isCounted = options.signal.aborted || code === 'refused';
    if (isCounted) return { type: 'error', code, usage };

    const providerStatusCode =
      error instanceof GenerationError ? error.providerStatusCode : undefined;
    log.warn({ err: error, code, providerStatusCode }, 'generation failed');
    const refundedUsage = await refundGeneration(database, charge).catch((refundError: unknown) => {
      log.error({ err: refundError }, 'generation refund failed');
      return usage;
    });
    return { type: 'error', code, usage: refundedUsage };
  }
}
