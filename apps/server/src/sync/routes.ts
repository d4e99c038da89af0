import { errorResponseSchema } from '@creator-planner/core/api/errors';
import {
  MAX_PUSH_BODY_BYTES,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@creator-planner/core/api/sync';

import type { ServerContext } from '../context.ts';
import type { TypedServer } from '../http/typedServer.ts';

import { pullChanges } from './pullChanges.ts';
import { pushWrites } from './pushWrites.ts';

export function registerSyncRoutes(server: TypedServer, context: ServerContext): void {
  const pushSchema = {
    summary: 'Write a batch of records',
    body: pushRequestSchema,
    response: { 200: pushResponseSchema, default: errorResponseSchema },
  };
  server.post('/v1/sync/push', { schema: pushSchema, bodyLimit: MAX_PUSH_BODY_BYTES }, (request) =>
    pushWrites(context.database, request.account.userId, request.body),
  );

  const pullSchema = {
    summary: 'Read the changes after a cursor',
    querystring: pullQuerySchema,
    response: { 200: pullResponseSchema, default: errorResponseSchema },
  };
  server.get('/v1/sync/pull', { schema: pullSchema }, (request) =>
    pullChanges(context, request.account, request.query.cursor),
  );
}
