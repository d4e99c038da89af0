import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { buildDraft, buildWrite } from '../../../../test/support/builders.ts';
import { buildGenerationRequest } from '../../../../test/support/generationClient.ts';

import { ApiClient } from './ApiClient.ts';

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
});

afterEach(() => {
  vi.useRealTimers();
});

/** A client whose one request is answered step by step, so that fake timers can run in between. */
function createConnection() {
  const { promise, resolve, reject } = Promise.withResolvers();
  let bodyController;
  const body = new ReadableStream({ start: (controller) => (bodyController = controller) });

  function fetchResponse(_url, { signal }) {
    signal.addEventListener('abort', () => {
      reject(signal.reason);
      bodyController.error(signal.reason);
    });
    return promise;
  }

  const callbacks = { onReachability: vi.fn(), onUnauthorized: vi.fn() };
  return {
    ...callbacks,
    api: new ApiClient({ baseUrl: '', fetch: fetchResponse, ...callbacks }),
    sendHeaders: () => resolve(new Response(body)),

    /** Sends `text` one byte per chunk. */
    async sendResponse(text, { status = 200, byteIntervalMs = 0 } = {}) {
      resolve(new Response(body, { status }));
      for (const byte of new TextEncoder().encode(text)) {
        await vi.advanceTimersByTimeAsync(byteIntervalMs);
        bodyController.enqueue(Uint8Array.of(byte));
      }
      bodyController.close();
    },
  };
}

function captureError(promise) {
  return promise.catch((error) => error);
}

describe('timeouts', () => {
  test('a server that never answers is reported unreachable within 10 s', async () => {
    const { api, onReachability } = createConnection();
    captureError(api.pullChanges());

    await vi.advanceTimersByTimeAsync(10_000);

    expect(onReachability.mock.calls).toEqual([[false]]);
  });

  test('a late response reports the server reachable again', async () => {
    const { api, sendResponse, onReachability } = createConnection();
    const pull = api.pullChanges();
    await vi.advanceTimersByTimeAsync(12_000);

    await sendResponse('{}');
    await pull;

    expect(onReachability.mock.calls).toEqual([[false], [true]]);
  });

  test('a request without a response is aborted after 15 s', async () => {
    const pull = captureError(createConnection().api.pullChanges());

    await vi.advanceTimersByTimeAsync(15_000);

    expect((await pull).name).toBe('AbortError');
  });

  test('a response body that stalls is aborted after 15 s', async () => {
    const { api, sendHeaders } = createConnection();
    const pull = captureError(api.pullChanges());
    sendHeaders();

    await vi.advanceTimersByTimeAsync(15_000);

    expect((await pull).name).toBe('AbortError');
  });

  test('a page that takes minutes to download is not aborted', async () => {
    const { api, sendResponse } = createConnection();
    const pull = api.pullChanges();

    await sendResponse('{"changes":[]}', { byteIntervalMs: 10_000 });

    expect(await pull).toEqual({ changes: [] });
  });

  test('a large batch that takes minutes to upload is not aborted', async () => {
    const { api, sendResponse } = createConnection();
    const writes = Array(18).fill(buildWrite('drafts', buildDraft({ body: 'a'.repeat(50_000) })));
    const push = api.pushWrites({ writes });

    await vi.advanceTimersByTimeAsync(180_000);
    await sendResponse('{"results":[]}');

    expect(await push).toEqual({ results: [] });
  });
});

describe('error responses', () => {
  async function receiveError(status, text) {
    const connection = createConnection();
    const request = captureError(connection.api.pullChanges());
    await connection.sendResponse(text, { status });
    return { ...connection, error: await request };
  }

  test('the error has the code and the retry delay of the response', async () => {
    const response = { code: 'rate_limited', message: 'Limit reached', retryAfterSeconds: 60 };

    const { error } = await receiveError(429, JSON.stringify(response));

    expect(error).toMatchObject(response);
  });

  test.each([
    ['a refusal', true, 400, '{"code":"invalid_request","message":""}'],
    ['a server failure', false, 500, '{"code":"internal","message":""}'],
    ["a proxy's error page", false, 502, '<h1>Bad Gateway</h1>'],
  ])('%s reports reachability %s', async (_name, expected, status, text) => {
    const { onReachability } = await receiveError(status, text);

    expect(onReachability.mock.calls).toEqual([[expected]]);
  });

  test.each([
    ['the server', 1, '{"code":"unauthorized","message":""}'],
    ['a proxy', 0, '<h1>Unauthorized</h1>'],
  ])('status 401 from %s calls onUnauthorized %i times', async (_name, expected, text) => {
    const { onUnauthorized } = await receiveError(401, text);

    expect(onUnauthorized).toHaveBeenCalledTimes(expected);
  });
});

describe('generation streams', () => {
  const partialEvent = { type: 'partial', output: { hook: 'Café 😀' } };
  const resultEvent = { type: 'result', output: { hook: 'Café 😀 ストレッチ' } };

  function formatEvents(events) {
    return events.map((event) => `data: ${JSON.stringify(event)}\n\n`).join('');
  }

  function startStream({ api }, signal = new AbortController().signal) {
    const partials = [];
    const options = { signal, onPartial: (output) => partials.push(output) };
    const outcome = captureError(api.streamGeneration(buildGenerationRequest(), options));
    return { partials, outcome };
  }

  test('events that are split across chunks at every byte arrive whole', async () => {
    const connection = createConnection();
    const { partials, outcome } = startStream(connection);

    await connection.sendResponse(formatEvents([partialEvent, resultEvent]));

    expect([await outcome, partials]).toEqual([resultEvent, [partialEvent.output]]);
  });

  test('a stream that ends without a final event fails', async () => {
    const connection = createConnection();
    const { outcome } = startStream(connection);

    await connection.sendResponse(formatEvents([partialEvent]));

    expect((await outcome).message).toBe('Generation stream ended without a result or an error');
  });

  test('a model that is silent for 30 s does not make the server unreachable', async () => {
    const connection = createConnection();
    startStream(connection);
    connection.sendHeaders();

    await vi.advanceTimersByTimeAsync(30_000);

    expect(connection.onReachability).not.toHaveBeenCalled();
  });

  test('stopping a stream does not make the server unreachable', async () => {
    const connection = createConnection();
    const abortController = new AbortController();
    const { outcome } = startStream(connection, abortController.signal);

    abortController.abort();
    await outcome;

    expect(connection.onReachability).not.toHaveBeenCalled();
  });
});
