import {
  codeRequestSchema,
  sessionRequestSchema,
  sessionResponseSchema,
} from '@creator-planner/core/api/auth';
import { errorResponseSchema } from '@creator-planner/core/api/errors';
import * as z from 'zod';

import type { ServerContext } from '../context.ts';
import type { TypedServer } from '../http/typedServer.ts';

import { getBearerToken } from './requireSession.ts';
import { createSession, revokeSession } from './sessions.ts';
import { redeemCode, sendCode } from './signInCodes.ts';

export function registerSignInRoutes(server: TypedServer, context: ServerContext): void {
  const codeSchema = {
    summary: 'Send a one-time sign-in code',
    body: codeRequestSchema,
    response: { 204: z.undefined(), default: errorResponseSchema },
  };
  server.post('/v1/auth/code', { schema: codeSchema }, async (request, reply) => {
    await sendCode(context, { ...request.body, ipAddress: request.ip, purpose: 'signIn' });
    return reply.code(204).send();
  });

  const sessionSchema = {
    summary: 'Exchange a code for a session',
    body: sessionRequestSchema,
    response: { 200: sessionResponseSchema, default: errorResponseSchema },
  };
  server.post('/v1/auth/session', { schema: sessionSchema }, async (request) => {
    await redeemCode(context, request.body);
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
