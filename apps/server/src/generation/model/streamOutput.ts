import {
  APICallError,
  NoObjectGeneratedError,
  Output,
  StreamProviderError,
  streamText,
} from '@ai-sdk/core';

import { type CallOptions, GenerationError } from '../generator.ts';
import type { Prompt } from '../prompts/prompt.ts';

import type { ModelSettings } from './modelSettings.ts';
import type { OutputFormat } from './outputFormat.ts';

/** Bounds the cost of a call. The prompts ask for at most about 1,000 words. */
const MAX_OUTPUT_TOKEN_COUNT = 4_000;
const BUSY_STATUS_CODES = new Set<number | undefined>([429, 503, 529]);

function isProviderBusy(error: APICallError | StreamProviderError): boolean {
  // OpenAI also answers 429 when the operator's account has no credit, which no retry fixes.
  const isOutOfCredit =
    'responseBody' in error && error.responseBody?.includes('insufficient_quota');
  return !isOutOfCredit && error.isRetryable && BUSY_STATUS_CODES.has(error.statusCode);
}

/** The result has no `cause`, because the SDK's errors carry the prompt and the output. */
function toGenerationError(error: unknown): GenerationError {
  if (APICallError.isInstance(error) || StreamProviderError.isInstance(error)) {
    return new GenerationError(isProviderBusy(error) ? 'busy' : 'unavailable', error.statusCode);
  }
  if (NoObjectGeneratedError.isInstance(error)) {
    return new GenerationError(error.finishReason === 'content-filter' ? 'refused' : 'unparseable');
  }
  return new GenerationError('unavailable');
}

// The SDK would print a warning on every call to a model that cannot disable reasoning.
function ignoreWarnings(): void {}

/** Makes one streaming model call. `signal` carries the timeout, which spans the retry too. */
export async function streamOutput<Result>(
  settings: ModelSettings,
  { instructions, data }: Prompt,
  { schema, cleanPartial }: OutputFormat<Result>,
  { signal, onPartial }: CallOptions,
): Promise<Result> {
  // A provider's failure reaches `onError` only. `output` then rejects as if parsing had failed.
  let providerError: unknown;
  const stream = streamText({
    ...settings,
    instructions,
    prompt: data,
    output: Output.object({ schema }),
    maxOutputTokens: MAX_OUTPUT_TOKEN_COUNT,
    maxRetries: 0,
    abortSignal: signal,
    onWarning: ignoreWarnings,
    onError({ error }) {
      providerError ??= error;
    },
  });

  try {
    for await (const partial of stream.partialOutputStream) onPartial(cleanPartial(partial));
    return await stream.output;
  } catch (error) {
    throw toGenerationError(providerError ?? error);
  }
}
