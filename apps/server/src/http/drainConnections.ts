import type { FastifyInstance } from 'fastify';

/**
 * `close` ends idle connections and waits for the others. Without this hook, each of those would
 * stay open after its response for the whole keep-alive timeout of 72 s.
 */
export function drainConnectionsOnClose(server: FastifyInstance): void {
  server.addHook('preClose', async () => {
    server.server.keepAliveTimeout = 1;
  });
}
