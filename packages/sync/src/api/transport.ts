import { ApiError, errorResponseSchema, hasErrorCode } from '@creator-planner/core/api/errors';

const NOT_MODIFIED = 304;
const DEFAULT_IDLE_TIMEOUT_MS = 15_000;
/** Without response headers after this time the server is unreachable, but the request continues. */
const REACHABILITY_TIMEOUT_MS = 9_000;
// `fetch` reports no upload progress, so the first timeout allows for this rate (32 kbit/s in ASCII).
const MIN_UPLOAD_CHARACTERS_PER_MS = 4;

export interface TransportOptions {
  baseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  token?: string;
  /** Called with whether the server handled a request, and with false while a response is overdue. */
  onReachability?: (isReachable: boolean) => void;
  onUnauthorized?: () => void;
}

/** Passes the response body to `onText` chunk by chunk, and resolves at its end. */
export type BodyReader = (onText: (text: string) => void) => Promise<void>;

export interface ApiRequest<Result> {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  body?: object;
  headers?: Record<string, string>;
  /** Restarts with each received chunk, so a slow transfer is not aborted while it progresses. */
  idleTimeoutMs?: number;
  signal?: AbortSignal;
  readResponse: (readBody: BodyReader, response: Response) => Promise<Result>;
}

function createBodyReader(response: Response, onProgress: () => void): BodyReader {
  return async (onText) => {
    if (!response.body) throw new TypeError(`Response with status ${response.status} has no body`);

    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      onProgress();
      onText(decoder.decode(chunk.value, { stream: true }));
    }
  };
}

async function readError(response: Response): Promise<ApiError> {
  // A proxy or a captive portal answers with a body of its own.
  const { data } = errorResponseSchema.safeParse(await response.json().catch(() => null));
  return new ApiError(data ?? { code: 'unavailable', message: `HTTP status ${response.status}` });
}

function isServerDecision(error: unknown): boolean {
  return error instanceof ApiError && error.code !== 'unavailable' && error.code !== 'internal';
}

/** Throws an `ApiError` for an error response, and another error if no response was read. */
export async function sendRequest<Result>(
  { baseUrl, fetch, token, onReachability, onUnauthorized }: TransportOptions,
  request: ApiRequest<Result>,
): Promise<Result> {
  const { method, path, idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS, signal, readResponse } = request;
  const body = request.body && JSON.stringify(request.body);
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(body && { 'content-type': 'application/json' }),
    ...request.headers,
  };

  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);

  const reachabilityTimer = setTimeout(() => onReachability?.(false), REACHABILITY_TIMEOUT_MS);
  const uploadTimeMs = (body?.length ?? 0) / MIN_UPLOAD_CHARACTERS_PER_MS;
  let idleTimer = setTimeout(abortRequest, uploadTimeMs + idleTimeoutMs);

  function recordProgress(): void {
    clearTimeout(reachabilityTimer);
    clearTimeout(idleTimer);
    idleTimer = setTimeout(abortRequest, idleTimeoutMs);
  }

  try {
    const response = await fetch(baseUrl + path, {
      method,
      headers,
      body,
      signal: controller.signal,
    });
    recordProgress();
    if (!response.ok && response.status !== NOT_MODIFIED) throw await readError(response);

    const result = await readResponse(createBodyReader(response, recordProgress), response);
    onReachability?.(true);
    return result;
  } catch (error) {
    if (!signal?.aborted) onReachability?.(isServerDecision(error));
    if (hasErrorCode(error, 'unauthorized')) onUnauthorized?.();
    throw error;
  } finally {
    clearTimeout(reachabilityTimer);
    clearTimeout(idleTimer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
