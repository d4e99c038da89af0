import type {
  GenerationTask,
  PartialOutput,
  TaskOutputs,
  TaskRequest,
} from '@creator-planner/core/api/generation';
import type { GenerationFailure } from '@creator-planner/core/generation/failure';

import { useServices } from '../../services/ServicesContext.ts';
import { useAccount } from '../account/AccountContext.ts';
import type { LocalValue } from '../account/LocalStore.ts';
import { useLocalValue } from '../useLocalValue.ts';

import { type GenerationResult, runGeneration } from './runGeneration.ts';
import { type GenerationBlocker, useGenerationBlocker } from './useGenerationBlocker.ts';

interface RunState<Output> {
  /** Set while a request is running. */
  controller: AbortController | null;
  partial: PartialOutput<Output> | null;
  isPartialSample: boolean;
  failure: GenerationFailure | null;
}

export interface GenerationStatus {
  isRunning: boolean;
  /** Why a generation cannot start now. */
  blocker: GenerationBlocker | null;
  /** Why the last run ended without a result. */
  failure: GenerationFailure | null;
}

export interface Generation<Task extends GenerationTask> extends GenerationStatus {
  /** The output so far. It is kept after a stop or a failure, and cleared by a result. */
  partial: PartialOutput<TaskOutputs[Task]> | null;
  isPartialSample: boolean;
  /** Resolves to null if the run fails, is stopped, or another run with this key is active. */
  start: (request: TaskRequest<Task>) => Promise<GenerationResult<TaskOutputs[Task]> | null>;
  stop: () => void;
  /** Clears `partial` and `failure`. */
  reset: () => void;
}

const IDLE_STATE = { controller: null, partial: null, isPartialSample: false, failure: null };

/**
 * Runs one generation at a time under `key`. The state lives outside React, so a run continues when
 * its screen closes. The caller stores the result, in a record or a `LocalValue`.
 */
export function useGeneration<Task extends GenerationTask>(key: string): Generation<Task> {
  const account = useAccount();
  const { localStore, syncClient } = account;
  const { diagnostics, haptics } = useServices();

  const runState: LocalValue<RunState<TaskOutputs[Task]>> = {
    key: `generation/${key}`,
    defaultValue: IDLE_STATE,
    isTransient: true,
  };
  const { controller, partial, isPartialSample, failure } = useLocalValue(runState);
  const blocker = useGenerationBlocker();

  async function startRun(request: TaskRequest<Task>): ReturnType<Generation<Task>['start']> {
    if (localStore.getValue(runState).controller) return null;
    const runController = new AbortController();
    localStore.setValue(runState, { ...IDLE_STATE, controller: runController });

    const outcome = await runGeneration<Task>(account, request, {
      signal: runController.signal,
      onPartial: (output, isSample) =>
        localStore.updateValue(runState, { partial: output, isPartialSample: isSample }),
    });
    diagnostics.logEvent({
      name: 'generation_ended',
      task: request.task,
      outcome: 'failure' in outcome ? outcome.failure : 'success',
    });

    if ('failure' in outcome) {
      localStore.updateValue(runState, { controller: null, failure: outcome.failure });
      // A stopped run is counted, but its stream ended before it could report the new usage.
      if (outcome.failure === 'stopped') void Promise.allSettled([syncClient.synchronize()]);
      return null;
    }

    localStore.setValue(runState, IDLE_STATE);
    haptics.playFeedback('success');
    return outcome;
  }

  return {
    isRunning: controller !== null,
    blocker,
    failure,
    partial,
    isPartialSample,
    start: startRun,
    stop: () => localStore.getValue(runState).controller?.abort(),
    reset: () => localStore.updateValue(runState, { partial: null, failure: null }),
  };
}
