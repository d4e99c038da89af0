import { ApiError } from '@creator-planner/core/api/errors';
import type { GenerationRequest } from '@creator-planner/core/api/generation';

import type { ServerContext } from '../context.ts';

import { auditDraft } from './audit/auditDraft.ts';
import { selectAuditableDraft } from './audit/auditQueries.ts';
import type { CallOptions } from './generator.ts';

/** Length as JSON, in UTF-16 code units. It bounds the prompt, and fits one field at its limit. */
const MAX_INPUT_LENGTH = 60_000;

/** Makes one attempt at a task, and resolves with the output to send. */
export type TaskRunner = (options: CallOptions) => Promise<object>;

function assertInputLength(name: string, input: object): void {
  const { length } = JSON.stringify(input);
  if (length <= MAX_INPUT_LENGTH) return;

  const message = `${name} must have a JSON length of at most ${MAX_INPUT_LENGTH}, received ${length}`;
  throw new ApiError({ code: 'too_large', message });
}

/** Loads and checks what the task needs. It throws before anything is counted or streamed. */
export async function prepareTask(
  context: ServerContext,
  userId: string,
  { task, platform, inputs }: GenerationRequest,
): Promise<TaskRunner> {
  const { generator, database } = context;
  assertInputLength('inputs', inputs);

  switch (task) {
    case 'build':
      return (options) => generator.build({ ...inputs, platform }, options);
    case 'structure':
      return (options) => generator.structure({ ...inputs, platform: platform ?? null }, options);
    case 'ig_lab':
      return (options) => generator.igLab(inputs, options);
    case 'yt_lab':
      return (options) => generator.ytLab(inputs, options);
    case 'audit': {
      const { draftId } = inputs;
      const content = await selectAuditableDraft(database, userId, draftId);
      assertInputLength('draft', content);
      return (options) => auditDraft(context, { userId, draftId, content }, options);
    }
  }
}
