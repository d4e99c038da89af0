import { ApiError, ERROR_STATUS_CODES, type ErrorResponse } from '@creator-planner/core/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

function toErrorResponse(error: FastifyError | ApiError): ErrorResponse {
  if (error instanceof ApiError) {
    return { code: error.code, message: error.message, retryAfterSeconds: error.retryAfterSeconds };
  }
  if (error.statusCode === ERROR_STATUS_CODES.too_large) {
    return { code: 'too_large', message: error.message };
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return { code: 'invalid_request', message: error.message };
  }
  return { code: 'internal', message: 'Internal server error' };
}

/** Logs a failure of the server, and returns what the client may learn about `error`. */
export function reportError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
): ErrorResponse {
  const response = toErrorResponse(error);
  if (ERROR_STATUS_CODES[response.code] >= 500) {
    request.log.error({ err: error.cause ?? error }, 'request failed');
  }
  return response;
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const response = reportError(error, request);
  if (response.retryAfterSeconds) reply.header('retry-after', response.retryAfterSeconds);
  reply.code(ERROR_STATUS_CODES[response.code]).send(response);
}

export function handleNotFound(request: FastifyRequest): never {
  throw new ApiError({ code: 'not_found', message: `No ${request.method} route at this path` });
}
