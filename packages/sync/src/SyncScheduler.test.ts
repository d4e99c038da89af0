import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { SyncScheduler } from './SyncScheduler.ts';

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  vi.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

/** `startTimes` receives the time of each run, in milliseconds. */
function createScheduler({ failureCount = 0, durationMs = 0 } = {}) {
  const startTimes = [];
  const scheduler = new SyncScheduler(async () => {
    startTimes.push(Date.now());
    if (durationMs > 0) await new Promise((resolve) => setTimeout(resolve, durationMs));
    if (startTimes.length <= failureCount) throw new Error('Injected failure');
  });
  return { scheduler, startTimes };
}

test('edits within 800 ms of the first share one run', async () => {
  const { scheduler, startTimes } = createScheduler();

  scheduler.runSoon();
  await vi.advanceTimersByTimeAsync(700);
  scheduler.runSoon();
  await vi.advanceTimersByTimeAsync(5_000);

  expect(startTimes).toEqual([800]);
});

test('an edit during a run starts another run after it', async () => {
  const { scheduler, startTimes } = createScheduler({ durationMs: 2_000 });
  scheduler.runNow();
  await vi.advanceTimersByTimeAsync(100);

  scheduler.runSoon();
  await vi.advanceTimersByTimeAsync(10_000);

  expect(startTimes).toEqual([0, 2_800]);
});

test('an idle device polls every minute', async () => {
  const { scheduler, startTimes } = createScheduler();

  scheduler.runNow();
  await vi.advanceTimersByTimeAsync(120_000);

  expect(startTimes).toEqual([0, 60_000, 120_000]);
});

test('the retry delay doubles up to 30 s', async () => {
  const { scheduler, startTimes } = createScheduler({ failureCount: Infinity });

  scheduler.runNow();
  await vi.advanceTimersByTimeAsync(90_000);

  expect(startTimes).toEqual([0, 2_000, 6_000, 14_000, 30_000, 60_000, 90_000]);
});

test('jitter shortens a retry delay by up to half', async () => {
  Math.random.mockReturnValue(0);
  const { scheduler, startTimes } = createScheduler({ failureCount: 1 });

  scheduler.runNow();
  await vi.advanceTimersByTimeAsync(5_000);

  expect(startTimes).toEqual([0, 1_000]);
});

test('retries have no maximum', async () => {
  const { scheduler, startTimes } = createScheduler({ failureCount: Infinity });

  scheduler.runNow();
  await vi.advanceTimersByTimeAsync(36_000_000);

  expect(startTimes.at(-1)).toBe(36_000_000);
});

test.each([
  ['runNow skips', 'runNow', 7_000],
  ['runSoon keeps', 'runSoon', 14_000],
])('%s the remaining backoff', async (_name, methodName, expected) => {
  const { scheduler, startTimes } = createScheduler({ failureCount: 3 });
  scheduler.runNow();
  await vi.advanceTimersByTimeAsync(7_000);

  scheduler[methodName]();
  await vi.advanceTimersByTimeAsync(10_000);

  expect(startTimes).toEqual([0, 2_000, 6_000, expected]);
});

test('stopping during a run prevents further runs', async () => {
  const { scheduler, startTimes } = createScheduler({ durationMs: 2_000 });
  scheduler.runNow();
  await vi.advanceTimersByTimeAsync(100);

  scheduler.stop();
  await vi.advanceTimersByTimeAsync(120_000);

  expect(startTimes).toEqual([0]);
});
