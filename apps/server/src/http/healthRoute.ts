import { ApiError, errorResponseSchema } from '@creator-planner/core/api/errors';
import { sql } from 'kysely';
import * as z from 'zod';

import type { ServerContext } from '../context.ts';

import type { TypedServer } from './typedServer.ts';

export function registerHealthRoute(server: TypedServer, { database }: ServerContext): void {
  const schema = {
    summary: 'Report whether the server can reach its database',
    response: { 200: z.object({ status: z.literal('ok') }), default: errorResponseSchema },
  };

  server.get('/health', { schema }, async () => {
    try {
      await sql`select 1`.execute(database);
    } catch (cause) {
      throw new ApiError({ code: 'unavailable', message: 'Database is unreachable' }, { cause });
    }
    return { status: 'ok' as const };
  });
}
