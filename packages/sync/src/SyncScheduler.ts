const PUSH_DELAY_MS = 800;
const POLL_INTERVAL_MS = 60_000;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff with jitter, so that devices do not retry simultaneously after an outage. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Runs `synchronize` soon after an edit, periodically, and after each failure without a maximum. */
export class SyncScheduler {
  readonly #synchronize: () => Promise<void>;
  #timer: ReturnType<typeof setTimeout> | undefined;
  #failureCount = 0;
  #isRunning = false;
  #isRunRequested = false;
  #isStopped = false;

  constructor(synchronize: () => Promise<void>) {
    this.#synchronize = synchronize;
  }

  /** For start, reconnect, foreground, background and manual retry: skips any remaining backoff. */
  runNow(): void {
    this.#failureCount = 0;
    this.#isRunRequested = true;
    if (this.#isStopped || this.#isRunning) return;

    // No timer, because Android pauses timers as soon as the app enters the background.
    clearTimeout(this.#timer);
    void this.#run();
  }

  /** For edits: those within `PUSH_DELAY_MS` of the first share one push. */
  runSoon(): void {
    if (this.#isRunRequested) return;
    this.#isRunRequested = true;
    if (this.#failureCount === 0) this.#setTimer(PUSH_DELAY_MS);
  }

  stop(): void {
    this.#isStopped = true;
    clearTimeout(this.#timer);
  }

  #setTimer(delayMs: number): void {
    if (this.#isStopped || this.#isRunning) return;
    clearTimeout(this.#timer);
    this.#timer = setTimeout(() => void this.#run(), delayMs);
  }

  async #run(): Promise<void> {
    this.#isRunning = true;
    this.#isRunRequested = false;
    try {
      await this.#synchronize();
      this.#failureCount = 0;
    } catch {
      this.#failureCount += 1;
    }
    this.#isRunning = false;
    this.#setTimer(this.#getNextDelayMs());
  }

  #getNextDelayMs(): number {
    if (this.#failureCount > 0) return getRetryDelayMs(this.#failureCount);
    return this.#isRunRequested ? PUSH_DELAY_MS : POLL_INTERVAL_MS;
  }
}
