import type { LanguageModelMiddleware } from '@ai-sdk/core';

/** Covers the JSON syntax before the first word, so that batching never delays that word. */
const UNBATCHED_LENGTH = 40;
const BATCH_INTERVAL_MS = 100;

/**
 * Merges consecutive text deltas. `streamText` parses the whole output again for each delta, which
 * at one delta per token is most of a generation's CPU time.
 */
export const deltaBatchingMiddleware: LanguageModelMiddleware = {
  async wrapStream({ doStream }) {
    const { stream, ...result } = await doStream();
    let batch: { type: 'text-delta'; id: string; delta: string } | null = null;
    let totalLength = 0;
    let flushTimeMs = 0;

    function flushBatch(controller: TransformStreamDefaultController): void {
      if (batch) controller.enqueue(batch);
      batch = null;
      flushTimeMs = performance.now();
    }

    const batchedStream: typeof stream = stream.pipeThrough(
      new TransformStream({
        transform(part, controller): void {
          if (part.type !== 'text-delta') {
            flushBatch(controller);
            controller.enqueue(part);
            return;
          }

          if (batch && batch.id !== part.id) flushBatch(controller);
          batch = { ...part, delta: (batch?.delta ?? '') + part.delta };
          totalLength += part.delta.length;

          const isDue = performance.now() - flushTimeMs >= BATCH_INTERVAL_MS;
          if (isDue || totalLength <= UNBATCHED_LENGTH) flushBatch(controller);
        },
        flush: flushBatch,
      }),
    );
    return { ...result, stream: batchedStream };
  },
};
