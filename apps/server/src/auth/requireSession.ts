import { ApiError } from '@creator-planner/core/api/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { ServerContext } from '../context.ts';

import type { AccountState } from './accountState.ts';
import { authenticateToken } from './sessions.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on routes in the scope of `requireSession`. */
    account: AccountState;
  }
}

export function createUnauthorizedError(): ApiError {
  return new ApiError({ code: 'unauthorized', message: 'Session token is missing or expired' });
}

export function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (token === undefined) throw createUnauthorizedError();
  return token;
}

/** Rejects every request in `scope` that lacks a live session, before its body is read. */
export function requireSession(scope: FastifyInstance, context: ServerContext): void {
  scope.decorateRequest('account');

  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ session: [] }] };
  });

  scope.addHook('onRequest', async (request) => {
    const account = await authenticateToken(context, getBearerToken(request));
    if (account === null) throw createUnauthorizedError();
    request.account = account;
  });
}
