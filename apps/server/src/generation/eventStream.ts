import { PassThrough } from 'node:stream';

import type { GenerationEvent } from '@creator-planner/core/api/generation';

export const EVENT_STREAM_HEADERS = {
  'content-type': 'text/event-stream; charset=utf-8',
  // These two stop a proxy from compressing or buffering the response.
  'cache-control': 'no-store, no-transform',
  'x-accel-buffering': 'no',
};

const MIN_PARTIAL_INTERVAL_MS = 80;
// Each partial repeats the output so far. The interval grows with its length, which keeps the
// traffic linear in the duration of the stream.
const MAX_CHARACTERS_PER_MS = 20;

function containsText(value: unknown): boolean {
  if (typeof value === 'string') return value !== '';
  return typeof value === 'object' && value !== null && Object.values(value).some(containsText);
}

function formatEvent(event: GenerationEvent<object>): string {
  return `data: ${JSON.stringify(event)}\n\n`;
}

/** The server-sent events of one generation. */
export class EventStream {
  readonly body = new PassThrough();
  readonly #abortController = new AbortController();
  /** Aborts when the client disconnects, because Fastify then destroys `body`. */
  readonly signal = this.#abortController.signal;
  readonly #isSample: boolean;
  #pendingOutput: object | null = null;
  #throttleTimer: NodeJS.Timeout | undefined;

  constructor({ isSample }: { isSample: boolean }) {
    this.#isSample = isSample;
    this.body.once('close', () => {
      if (!this.body.writableEnded) this.#abortController.abort();
    });
    // A comment line, which sends the response headers before the model's first token.
    this.body.write(':\n\n');
  }

  /** Sends the first output that has text at once, and then the latest one per interval. */
  sendPartial(output: object): void {
    if (!containsText(output)) return;
    this.#pendingOutput = output;
    if (this.#throttleTimer === undefined) this.#flushPartial();
  }

  /** Sends the result or the error, and ends the response. */
  sendFinalEvent(event: GenerationEvent<object>): void {
    clearTimeout(this.#throttleTimer);
    if (this.body.writable) this.body.end(formatEvent(event));
  }

  #flushPartial(): void {
    this.#throttleTimer = undefined;
    if (this.#pendingOutput === null || !this.body.writable) return;

    const text = formatEvent({
      type: 'partial',
      output: this.#pendingOutput,
      isSample: this.#isSample,
    });
    this.#pendingOutput = null;
    this.body.write(text);

    const intervalMs = Math.max(MIN_PARTIAL_INTERVAL_MS, text.length / MAX_CHARACTERS_PER_MS);
    this.#throttleTimer = setTimeout(() => this.#flushPartial(), intervalMs);
  }
}
