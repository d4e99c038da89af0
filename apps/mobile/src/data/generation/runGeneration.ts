import { ApiError, hasErrorCode } from '@creator-planner/core/api/errors';
import type {
  GenerationRequest,
  GenerationTask,
  TaskOutputs,
  TaskRequest,
} from '@creator-planner/core/api/generation';
import type { GenerationFailure } from '@creator-planner/core/generation/failure';
import { getRemainingGenerationCount } from '@creator-planner/core/generation/quota';
import type { StreamOptions } from '@creator-planner/sync/api/ApiClient';
import { DateTime } from 'luxon';

import { USAGE } from '../account/localValues.ts';
import type { Account } from '../account/openAccount.ts';

export interface GenerationResult<Output> {
  output: Output;
  isSample: boolean;
}

type Outcome<Output> = GenerationResult<Output> | { failure: GenerationFailure };

function isAuditOfRefusedDraft({ table }: Account, request: GenerationRequest): boolean {
  if (request.task !== 'audit') return false;
  return table.getEntry({ collection: 'drafts', id: request.inputs.draftId })?.status === 'refused';
}

function waitForAbort(signal: AbortSignal): Promise<unknown> {
  return new Promise((resolve) => signal.addEventListener('abort', resolve));
}

/** The request path of all five tasks. It reports every failure in its result and never rejects. */
export async function runGeneration<Task extends GenerationTask>(
  account: Account,
  request: TaskRequest<Task>,
  options: StreamOptions<TaskOutputs[Task]>,
): Promise<Outcome<TaskOutputs[Task]>> {
  const { api, localStore, syncClient, table } = account;

  const now = DateTime.fromISO(account.getTimestamp());
  if (getRemainingGenerationCount(localStore.getValue(USAGE), now) === 0) {
    return { failure: 'limit_reached' };
  }

  try {
    // The server reads the profile, the voice samples and an audited draft from its database.
    if (table.listUnsyncedEntries().length > 0) {
      await Promise.race([syncClient.synchronize(), waitForAbort(options.signal)]);
    }
    if (isAuditOfRefusedDraft(account, request)) return { failure: 'unsynced' };

    const event = await api.streamGeneration<Task>(request, options);
    localStore.setValue(USAGE, event.usage);
    if (event.type === 'error') return { failure: event.code };
    return { output: event.output, isSample: event.isSample };
  } catch (error) {
    if (options.signal.aborted) return { failure: 'stopped' };
    if (hasErrorCode(error, 'too_large')) return { failure: 'too_large' };
    return { failure: error instanceof ApiError ? 'unavailable' : 'offline' };
  }
}
