import type { SessionRequest, SessionResponse } from '@creator-planner/core/api/auth';
import type {
  GenerationTask,
  TaskOutputs,
  TaskRequest,
} from '@creator-planner/core/api/generation';
import type { ReportRequest } from '@creator-planner/core/api/reports';
import type { PullResponse, PushRequest, PushResponse } from '@creator-planner/core/api/sync';
import type { TrendFeed } from '@creator-planner/core/api/trends';

import {
  type FinalEvent,
  type PartialListener,
  readGenerationStream,
} from './readGenerationStream.ts';
import {
  type ApiRequest,
  type BodyReader,
  sendRequest,
  type TransportOptions,
} from './transport.ts';

// The server ends a generation after 30 s with an event of its own.
const GENERATION_TIMEOUT_MS = 35_000;

export interface StreamOptions<Output> {
  signal: AbortSignal;
  onPartial: PartialListener<Output>;
}

async function readJson<Body>(readBody: BodyReader): Promise<Body> {
  const chunks: string[] = [];
  await readBody((text) => chunks.push(text));
  return JSON.parse(chunks.join(''));
}

/** One method for each route of the API. */
export class ApiClient {
  readonly #transport: TransportOptions;

  constructor(transport: TransportOptions) {
    this.#transport = transport;
  }

  requestCode(email: string): Promise<void> {
    return this.#sendCommand({ method: 'POST', path: '/v1/auth/code', body: { email } });
  }

  createSession(body: SessionRequest): Promise<SessionResponse> {
    return sendRequest(this.#transport, {
      method: 'POST',
      path: '/v1/auth/session',
      body,
      readResponse: readJson<SessionResponse>,
    });
  }

  revokeSession(): Promise<void> {
    return this.#sendCommand({ method: 'DELETE', path: '/v1/auth/session' });
  }

  deleteAccount(): Promise<void> {
    return this.#sendCommand({ method: 'DELETE', path: '/v1/account' });
  }

  sendReport(body: ReportRequest): Promise<void> {
    return this.#sendCommand({ method: 'POST', path: '/v1/reports', body });
  }

  pushWrites(body: PushRequest): Promise<PushResponse> {
    return sendRequest(this.#transport, {
      method: 'POST',
      path: '/v1/sync/push',
      body,
      readResponse: readJson<PushResponse>,
    });
  }

  pullChanges(cursor: string | undefined): Promise<PullResponse> {
    return sendRequest(this.#transport, {
      method: 'GET',
      path: `/v1/sync/pull${cursor ? `?cursor=${encodeURIComponent(cursor)}` : ''}`,
      readResponse: readJson<PullResponse>,
    });
  }

  /** Returns null if the feed still has the given `etag`. */
  fetchTrends(etag: string | null): Promise<(TrendFeed & { etag: string | null }) | null> {
    return sendRequest(this.#transport, {
      method: 'GET',
      path: '/v1/trends',
      headers: etag ? { 'if-none-match': etag } : {},
      async readResponse(readBody, response) {
        if (!response.ok) return null;
        return { ...(await readJson<TrendFeed>(readBody)), etag: response.headers.get('etag') };
      },
    });
  }

  streamGeneration<Task extends GenerationTask>(
    body: TaskRequest<Task>,
    { signal, onPartial }: StreamOptions<TaskOutputs[Task]>,
  ): Promise<FinalEvent<TaskOutputs[Task]>> {
    return sendRequest(this.#transport, {
      method: 'POST',
      path: '/v1/generations',
      body,
      headers: { accept: 'text/event-stream' },
      idleTimeoutMs: GENERATION_TIMEOUT_MS,
      signal,
      readResponse: (readBody) => readGenerationStream<TaskOutputs[Task]>(readBody, onPartial),
    });
  }

  /** Sends a request whose success response has no body. */
  #sendCommand(request: Omit<ApiRequest<unknown>, 'readResponse'>): Promise<void> {
    return sendRequest(this.#transport, { ...request, readResponse: () => Promise.resolve() });
  }
}
