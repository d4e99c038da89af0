import type { SessionRequest, SessionResponse } from '@creator-planner/core/api/auth';
import type {
  GenerationTask,
  PartialOutput,
  TaskOutputs,
  TaskRequest,
} from '@creator-planner/core/api/generation';
import type { ReportRequest } from '@creator-planner/core/api/reports';
import type { PullResponse, PushRequest, PushResponse } from '@creator-planner/core/api/sync';
import type { TrendFeed } from '@creator-planner/core/api/trends';

import { type FinalEvent, readGenerationStream } from './readGenerationStream.ts';
import { type ApiRequest, sendRequest, type TransportOptions } from './transport.ts';

// A full batch or page is megabytes, which takes this long on a slow connection.
const SYNC_TIMEOUT_MS = 60_000;
// The server ends a generation after 30 s with an event of its own.
const GENERATION_TIMEOUT_MS = 35_000;

interface StreamOptions<Output> {
  signal: AbortSignal;
  onPartial: (output: PartialOutput<Output>) => void;
}

function readJson<Body>(response: Response): Promise<Body> {
  return response.json() as Promise<Body>;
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
      timeoutMs: SYNC_TIMEOUT_MS,
      readResponse: readJson<PushResponse>,
    });
  }

  pullChanges(cursor: string | undefined): Promise<PullResponse> {
    return sendRequest(this.#transport, {
      method: 'GET',
      path: `/v1/sync/pull${cursor ? `?cursor=${encodeURIComponent(cursor)}` : ''}`,
      timeoutMs: SYNC_TIMEOUT_MS,
      readResponse: readJson<PullResponse>,
    });
  }

  /** Returns null if the feed still has the given `etag`. */
  fetchTrends(etag: string | null): Promise<(TrendFeed & { etag: string | null }) | null> {
    return sendRequest(this.#transport, {
      method: 'GET',
      path: '/v1/trends',
      headers: etag ? { 'if-none-match': etag } : {},
      async readResponse(response) {
        if (!response.ok) return null;
        return { ...(await readJson<TrendFeed>(response)), etag: response.headers.get('etag') };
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
      timeoutMs: GENERATION_TIMEOUT_MS,
      signal,
      readResponse: (response) => readGenerationStream<TaskOutputs[Task]>(response, onPartial),
    });
  }

  /** Sends a request whose success response has no body. */
  #sendCommand(request: Omit<ApiRequest<unknown>, 'readResponse'>): Promise<void> {
    return sendRequest(this.#transport, { ...request, readResponse: () => Promise.resolve() });
  }
}
