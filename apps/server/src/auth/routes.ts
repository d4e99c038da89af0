import {
  codeRequestSchema,
  sessionRequestSchema,
  sessionResponseSchema,
} from '@creator-planner/core/api/auth';
import { errorResponseSchema } from '@creator-planner/core/api/errors';
import * as z from 'zod';

import type { ServerContext } from '../context.ts';
import type { TypedServer } from '../http/typedServer.ts';

import { consumeRateLimit, type RateLimit } from './rateLimit.ts';
import { getBearerToken } from './requireSession.ts';
import { createSession, revokeSession } from './sessions.ts';
import { redeemSignInCode, sendSignInCode } from './signInCodes.ts';

// High enough for a mobile carrier that puts many phones behind one address.
const IP_RATE_LIMIT: RateLimit = {
  name: 'code requests per IP address and hour',
  maxCount: 100,
  window: { hours: 1 },
};

export function registerSignInRoutes(server: TypedServer, context: ServerContext): void {
  const codeSchema = {
    summary: 'Send a one-time sign-in code',
    body: codeRequestSchema,
    response: { 204: z.undefined(), default: errorResponseSchema },
  };
  server.post('/v1/auth/code', { schema: codeSchema }, async (request, reply) => {
    await consumeRateLimit(context, IP_RATE_LIMIT, request.ip);
    await sendSignInCode(context, request.body.email);
    return reply.code(204).send();
  });

  const sessionSchema = {
    summary: 'Exchange a code for a session',
    body: sessionRequestSchema,
    response: { 200: sessionResponseSchema, default: errorResponseSchema },
  };
  server.post('/v1/auth/session', { schema: sessionSchema }, async (request) => {
    await redeemSignInCode(context, request.body);
    return createSession(context, request.body.email);
  });
}

export function registerSignOutRoute(server: TypedServer, context: ServerContext): void {
  const schema = {
    summary: 'Revoke the session',
    response: { 204: z.undefined(), default: errorResponseSchema },
  };
  server.delete('/v1/auth/session', { schema }, async (request, reply) => {
    await revokeSession(context, getBearerToken(request));
    return reply.code(204).send();
  });
}
