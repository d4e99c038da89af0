import { errorResponseSchema } from '@creator-planner/core/api/errors';
import { reportRequestSchema } from '@creator-planner/core/api/reports';
import * as z from 'zod';

import { consumeRateLimit, type RateLimit } from '../auth/rateLimit.ts';
import type { ServerContext } from '../context.ts';
import type { TypedServer } from '../http/typedServer.ts';

import { deleteAccount } from './deleteAccount.ts';

const REPORT_BODY_LIMIT_BYTES = 512 * 1024;
const REPORT_RATE_LIMIT: RateLimit = {
  name: 'reports per account and day',
  maxCount: 50,
  window: { days: 1 },
};

export function registerAccountRoutes(server: TypedServer, context: ServerContext): void {
  const response = { 204: z.undefined(), default: errorResponseSchema };

  const deletionSchema = { summary: 'Erase the account and all of its records', response };
  server.delete('/v1/account', { schema: deletionSchema }, async (request, reply) => {
    await deleteAccount(context.database, { id: request.account.userId });
    return reply.code(204).send();
  });

  const reportOptions = {
    bodyLimit: REPORT_BODY_LIMIT_BYTES,
    schema: { summary: 'Report generated output', body: reportRequestSchema, response },
  };
  server.post('/v1/reports', reportOptions, async ({ account: { userId }, body }, reply) => {
    await consumeRateLimit(context, REPORT_RATE_LIMIT, userId);
    await context.database
      .insertInto('reports')
      .values({ ...body, userId, createdAt: context.getNow().toISO() })
      .execute();
    return reply.code(204).send();
  });
}
