import { setImmediate } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { deltaBatchingMiddleware } from './deltaBatching.ts';

const TOKENS = Array.from({ length: 50 }, (_, index) => `${index}, `);

async function readBatchedText() {
  const parts = TOKENS.map((delta) => ({ type: 'text-delta', id: '0', delta }));
  const { stream } = await deltaBatchingMiddleware.wrapStream({
    doStream: async () => ({ stream: ReadableStream.from(parts) }),
  });
  return (await Array.fromAsync(stream, ({ delta }) => delta)).join('');
}

test('concurrent streams each keep all of their text in order', async () => {
  const texts = await Promise.all(Array.from({ length: 10 }, readBatchedText));

  expect(texts).toEqual(Array(10).fill(TOKENS.join('')));
});

test('the event loop runs between the backlogs of concurrent streams', async () => {
  const allStreams = Promise.all(Array.from({ length: 10 }, readBatchedText));

  const firstOutcome = await Promise.race([allStreams, setImmediate('event loop')]);

  expect(firstOutcome).toBe('event loop');
});
