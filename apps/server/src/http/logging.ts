import {
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
} from 'fastify';

import type { ServerConfig } from '../config.ts';

/** The stack without its header, which repeats the message. */
function getStackFrames({ stack = '', message }: FastifyError): string {
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .join('\n');
}

/**
 * Logs route patterns, error types and stack frames only. URLs and error messages are omitted,
 * because PostgreSQL, SMTP and model errors quote addresses and creators' text.
 */
export function createLoggerOptions(
  level: ServerConfig['LOG_LEVEL'],
): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
      err: (error) => ({
        type: error.constructor.name,
        code: error.code,
        message: '[omitted]',
        stack: getStackFrames(error),
      }),
    },
  };
}

/** Logs a request once, when it ends. Fastify's default also logs its start. */
export class SingleLineLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) reply.log.error({ ...fields, err: error }, 'request errored');
    else reply.log.info(fields, 'request completed');
  }
}
