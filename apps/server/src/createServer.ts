import fastifySwagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';

import { registerAccountRoutes } from './account/routes.ts';
import { scheduleExpiredRowDeletion } from './auth/expiredRows.ts';
import { requireSession } from './auth/requireSession.ts';
import { registerSignInRoutes, registerSignOutRoute } from './auth/routes.ts';
import type { ServerContext } from './context.ts';
import { registerGenerationRoutes } from './generation/routes.ts';
import { drainConnectionsOnClose } from './http/drainConnections.ts';
import { handleError, handleNotFound } from './http/errorHandlers.ts';
import { registerHealthRoute } from './http/healthRoute.ts';
import { createLoggerOptions, SingleLineLogController } from './http/logging.ts';
import { registerPageRoutes } from './pages/routes.ts';
import { registerSyncRoutes } from './sync/routes.ts';
import { registerTrendRoutes } from './trends/routes.ts';

/** Routes that carry a creator's text set a higher limit of their own. */
const DEFAULT_BODY_LIMIT_BYTES = 4 * 1024;

export async function createServer(context: ServerContext): Promise<FastifyInstance> {
  const server = Fastify({
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    trustProxy: context.config.TRUSTED_PROXIES ?? false,
    logger: createLoggerOptions(context.config.LOG_LEVEL),
    logController: new SingleLineLogController(),
  });
  server.setValidatorCompiler(validatorCompiler);
  // Response schemas type the handlers and document the API. Validating stored rows again would
  // cost CPU time, and one row that predates a stricter schema would fail a whole pull.
  server.setSerializerCompiler(() => (body) => JSON.stringify(body));
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleNotFound);
  // A phone's HTTP cache would otherwise keep tokens and drafts unencrypted.
  server.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  drainConnectionsOnClose(server);
  scheduleExpiredRowDeletion(server, context);

  await server.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Creator Planner API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());

  registerHealthRoute(server, context);
  registerSignInRoutes(server, context);
  server.register((pageScope) => registerPageRoutes(pageScope, context));

  server.register(async (authenticatedScope) => {
    requireSession(authenticatedScope, context);
    registerSignOutRoute(authenticatedScope, context);
    registerAccountRoutes(authenticatedScope, context);
    registerSyncRoutes(authenticatedScope, context);
    registerTrendRoutes(authenticatedScope, context);
    registerGenerationRoutes(authenticatedScope, context);
  });

  return server;
}
