import { errorResponseSchema } from '@creator-planner/core/api/errors';
import { generationRequestSchema } from '@creator-planner/core/api/generation';
import * as z from 'zod';

import type { ServerContext } from '../context.ts';
import type { TypedServer } from '../http/typedServer.ts';

import { EVENT_STREAM_HEADERS, EventStream } from './eventStream.ts';
import type { CallOptions } from './generator.ts';
import { prepareTask } from './prepareTask.ts';
import { chargeGeneration } from './quota.ts';
import { runGeneration } from './runGeneration.ts';
import { selectCreator } from './selectCreator.ts';

const BODY_LIMIT_BYTES = 256 * 1024;

const schema = {
  summary: 'Run a generation task',
  body: generationRequestSchema,
  response: {
    200: {
      description: 'Server-sent events with JSON data: partials, then one result or one error',
      content: { 'text/event-stream': { schema: z.unknown() } },
    },
    default: errorResponseSchema,
  },
};

export function registerGenerationRoutes(server: TypedServer, context: ServerContext): void {
  const routeOptions = { schema, bodyLimit: BODY_LIMIT_BYTES };

  server.post('/v1/generations', routeOptions, async ({ account, body, log }, reply) => {
    const { userId, timezone } = account;
    const runTask = await prepareTask(context, userId, body);
    const creator = await selectCreator(context.database, userId);
    const charge = await chargeGeneration(context, userId, timezone);
    // The creator stopped during the queries. Fastify would log a stream sent now as an error.
    if (reply.raw.destroyed) return undefined;

    const stream = new EventStream(context.generator);
    const options: CallOptions = {
      creator,
      signal: stream.signal,
      onPartial: (output) => stream.sendPartial(output),
    };
    reply.headers(EVENT_STREAM_HEADERS).send(stream.body);

    stream.sendFinalEvent(await runGeneration(context, { runTask, charge, options, log }));
    return reply;
  });
}
