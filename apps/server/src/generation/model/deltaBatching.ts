import { setImmediate } from 'node:timers/promises';

import type { LanguageModelMiddleware } from '@ai-sdk/core';

/** Covers the JSON syntax before the first word, so that batching never delays that word. */
const UNBATCHED_LENGTH = 40;
const BATCH_INTERVAL_MS = 100;

let lastIteration: Promise<void> = Promise.resolve();

/**
 * Resumes one caller per iteration of the event loop. A request needs about ten iterations to reach
 * its first text, and on a busy process each would otherwise parse the backlog of every stream.
 */
function waitForLoopIteration(): Promise<void> {
  lastIteration = lastIteration.then(() => setImmediate());
  return lastIteration;
}

/**
 * Merges consecutive text deltas. `streamText` parses the whole output again for each delta, which
 * at one delta per token is most of a generation's CPU time.
 */
export const deltaBatchingMiddleware: LanguageModelMiddleware = {
  async wrapStream({ doStream }) {
    const { stream, ...result } = await doStream();
    let batch: { type: 'text-delta'; id: string; delta: string } | null = null;
    let totalLength = 0;
    let batchStartTimeMs = 0;

    function flushBatch(controller: TransformStreamDefaultController): void {
      if (batch) controller.enqueue(batch);
      batch = null;
    }

    const batchedStream: typeof stream = stream.pipeThrough(
      new TransformStream({
        async transform(part, controller): Promise<void> {
          if (part.type !== 'text-delta') {
            flushBatch(controller);
            controller.enqueue(part);
            return;
          }

          if (batch && batch.id !== part.id) flushBatch(controller);
          batch = { ...part, delta: (batch?.delta ?? '') + part.delta };
          totalLength += part.delta.length;

          if (totalLength <= UNBATCHED_LENGTH) {
            flushBatch(controller);
          } else if (performance.now() - batchStartTimeMs >= BATCH_INTERVAL_MS) {
            flushBatch(controller);
            await waitForLoopIteration();
            batchStartTimeMs = performance.now();
          }
        },
        flush: flushBatch,
      }),
    );
    return { ...result, stream: batchedStream };
  },
};
