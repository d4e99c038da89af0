import { ApiError, errorResponseSchema, hasErrorCode } from '@creator-planner/core/api/errors';

const NOT_MODIFIED = 304;
const DEFAULT_TIMEOUT_MS = 15_000;

export interface TransportOptions {
  baseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  token?: string;
  /** Called after each request with whether the server was able to handle it. */
  onReachability?: (isReachable: boolean) => void;
  onUnauthorized?: () => void;
}

export interface ApiRequest<Result> {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  body?: object;
  headers?: Record<string, string>;
  /** Covers the whole exchange, including `readResponse`. */
  timeoutMs?: number;
  signal?: AbortSignal;
  readResponse: (response: Response) => Promise<Result>;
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
  { method, path, body, headers, timeoutMs, signal, readResponse }: ApiRequest<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs ?? DEFAULT_TIMEOUT_MS);
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);

  try {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body && JSON.stringify(body),
      signal: controller.signal,
    });
    if (!response.ok && response.status !== NOT_MODIFIED) throw await readError(response);

    const result = await readResponse(response);
    onReachability?.(true);
    return result;
  } catch (error) {
    if (!signal?.aborted) onReachability?.(isServerDecision(error));
    if (hasErrorCode(error, 'unauthorized')) onUnauthorized?.();
    throw error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
