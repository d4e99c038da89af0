import { hash } from 'node:crypto';

import { errorResponseSchema } from '@creator-planner/core/api/errors';
import { trendFeedSchema } from '@creator-planner/core/api/trends';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

import type { ServerContext } from '../context.ts';
import type { TypedServer } from '../http/typedServer.ts';

import { selectFeed } from './selectFeed.ts';

/** Sets the ETag of a successful response, and omits the body if the client already has it. */
async function applyEtag(
  request: FastifyRequest,
  reply: FastifyReply,
  payload: unknown,
): Promise<unknown> {
  if (reply.statusCode !== 200 || typeof payload !== 'string') return payload;

  const etag = `"${hash('sha256', payload, 'base64url')}"`;
  reply.header('etag', etag);

  // The header may be a list, and a compressing proxy adds the prefix "W/".
  if (!request.headers['if-none-match']?.includes(etag)) return payload;
  reply.code(304).removeHeader('content-type');
  return null;
}

export function registerTrendRoutes(server: TypedServer, context: ServerContext): void {
  const feedSchema = {
    summary: 'Read the trends for the stored profile and watch items',
    response: {
      200: trendFeedSchema,
      304: z.undefined().describe('The feed still has the ETag in If-None-Match'),
      default: errorResponseSchema,
    },
  };
  server.get('/v1/trends', { schema: feedSchema, onSend: applyEtag }, (request) =>
    selectFeed(context.database, request.account.userId, context.getNow()),
  );
}
