import type { FastifyInstance } from 'fastify';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/**
 * Adds the CORS headers that the browser preview needs. A Fastify hook added here would run after
 * the session check, so the preview could not read a 401.
 */
export function allowPreviewOrigin(server: FastifyInstance): void {
  server.server.prependListener('request', ({ headers: { origin = '' } }, response) => {
    if (!LOOPBACK_ORIGIN_PATTERN.test(origin)) return;

    response.setHeader('access-control-allow-origin', origin);
    response.setHeader('access-control-allow-methods', 'GET, POST, DELETE');
    response.setHeader(
      'access-control-allow-headers',
      'authorization, content-type, if-none-match',
    );
    response.setHeader('access-control-expose-headers', 'etag');
  });

  server.options('*', { schema: { hide: true } }, (_request, reply) => reply.code(204).send());
}
