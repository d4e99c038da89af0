import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { EventStream } from './eventStream.ts';

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => vi.useRealTimers());

function readText(stream) {
  return stream.body.read()?.toString() ?? '';
}

function readOutputs(stream) {
  return Array.from(
    readText(stream).matchAll(/^data: (.*)$/gm),
    ([, data]) => JSON.parse(data).output,
  );
}

/** The characters sent for an output that grows by one token every 10 ms. */
function measureTraffic(tokenCount) {
  const stream = new EventStream({ isSample: false });
  let length = 0;
  for (let count = 1; count <= tokenCount; count += 1) {
    stream.sendPartial({ caption: 'word'.repeat(count) });
    vi.advanceTimersByTime(10);
    length += readText(stream).length;
  }
  return length;
}

test('the first partial with text is sent at once', () => {
  const stream = new EventStream({ isSample: false });

  for (const output of [{}, { hooks: [''] }, { hooks: ['Your'] }]) stream.sendPartial(output);

  expect(readOutputs(stream)).toEqual([{ hooks: ['Your'] }]);
});

test('only the latest partial of an interval is sent', () => {
  const stream = new EventStream({ isSample: false });

  for (const cta of ['Save', 'Save this', 'Save this post']) stream.sendPartial({ cta });
  vi.runAllTimers();

  expect(readOutputs(stream)).toEqual([{ cta: 'Save' }, { cta: 'Save this post' }]);
});

test('no partial follows the result', () => {
  const stream = new EventStream({ isSample: false });
  for (const cta of ['Save', 'Save this']) stream.sendPartial({ cta });

  stream.sendFinalEvent({ type: 'result', output: { cta: 'Save this post' } });
  vi.runAllTimers();

  expect(readOutputs(stream).at(-1)).toEqual({ cta: 'Save this post' });
});

test('traffic grows linearly with the token count', () => {
  expect(measureTraffic(4_000) / measureTraffic(2_000)).toBeLessThan(2.2);
});
