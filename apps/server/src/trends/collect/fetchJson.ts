import * as z from 'zod';

import { CollectorError } from './CollectorError.ts';

export interface Endpoint {
  baseUrl: string;
  timeoutMs: number;
}

interface JsonRequest {
  path: string;
  query: Record<string, string>;
  headers: Record<string, string>;
}

export interface JsonResponse {
  status: number;
  body: unknown;
}

/** Short enough to be part of a trend id. */
export const externalIdSchema = z.string().regex(/^[\w-]{1,60}$/);

/** A number or a string of digits. Anything else means that the count is unknown. */
export const countSchema = z
  .union([
    z.int().min(0),
    z
      .string()
      .regex(/^\d{1,15}$/)
      .transform(Number),
  ])
  .optional()
  .catch(undefined);

function describeFetchError(error: unknown, timeoutMs: number): string {
  const { name, cause } = error as Error & { cause?: NodeJS.ErrnoException };
  if (name === 'TimeoutError') return `No response within ${timeoutMs} ms`;
  if (name === 'SyntaxError') return 'The response is not JSON';
  return `The request failed (${cause?.code ?? name})`;
}

export async function fetchJson(
  { baseUrl, timeoutMs }: Endpoint,
  { path, query, headers }: JsonRequest,
): Promise<JsonResponse> {
  try {
    const response = await fetch(`${baseUrl}${path}?${new URLSearchParams(query)}`, {
      headers,
      // A redirect would carry the credential headers to another host.
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    return { status: response.status, body: await response.json() };
  } catch (error) {
    throw new CollectorError('request', describeFetchError(error, timeoutMs));
  }
}

export function parseBody<Body>(schema: z.ZodType<Body>, { status, body }: JsonResponse): Body {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  throw new CollectorError('request', `The response (HTTP ${status}) has an unexpected shape`);
}

/** Drops the items that do not match `schema`, so that one of them cannot fail a whole page. */
export function parseItems<Item>(schema: z.ZodType<Item>, items: unknown[]): Item[] {
  return items.flatMap((item) => {
    const result = schema.safeParse(item);
    return result.success ? [result.data] : [];
  });
}
