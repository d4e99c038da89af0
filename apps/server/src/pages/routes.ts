import fs from 'node:fs/promises';
import path from 'node:path';

import { ERROR_STATUS_CODES } from '@creator-planner/core/api/errors';
import fastifyFormbody from '@fastify/formbody';
import type { FastifyError } from 'fastify';

import type { ServerContext } from '../context.ts';
import { reportError } from '../http/errorHandlers.ts';
import type { TypedServer } from '../http/typedServer.ts';

import { deletionFormSchema, submitDeletionForm } from './deletionForm.ts';
import { CANCELLED_PAGE, renderEmailPage } from './deletionPages.ts';
import { sendPage } from './layout.ts';
import { renderPrivacyPage } from './privacyPage.ts';

const ASSET_TYPES = {
  'page.css': 'text/css; charset=utf-8',
  'bricolage-grotesque-700.woff2': 'font/woff2',
  'inter-400.woff2': 'font/woff2',
  'inter-600.woff2': 'font/woff2',
};

/** `scope` must be encapsulated, because it accepts form bodies and sends errors as HTML. */
export async function registerPageRoutes(
  scope: TypedServer,
  context: ServerContext,
): Promise<void> {
  const schema = { hide: true };
  await scope.register(fastifyFormbody);

  scope.setErrorHandler<FastifyError>((error, request, reply) => {
    const { code } = reportError(error, request);
    const email = deletionFormSchema.safeParse(request.body).data?.email ?? '';
    const page = renderEmailPage(email, 'That didn’t go through. Try again in a moment.');
    return sendPage(reply, { ...page, statusCode: ERROR_STATUS_CODES[code] });
  });

  scope.get('/privacy', { schema }, (_request, reply) =>
    sendPage(reply, renderPrivacyPage(context.config.CONTACT_EMAIL)),
  );
  scope.get('/delete-account', { schema }, (_request, reply) =>
    sendPage(reply, renderEmailPage('')),
  );
  scope.get('/delete-account/cancelled', { schema }, (_request, reply) =>
    sendPage(reply, CANCELLED_PAGE),
  );
  scope.post(
    '/delete-account',
    { schema: { ...schema, body: deletionFormSchema } },
    async ({ body, ip }, reply) => sendPage(reply, await submitDeletionForm(context, body, ip)),
  );

  for (const [name, contentType] of Object.entries(ASSET_TYPES)) {
    const content = await fs.readFile(path.join(import.meta.dirname, 'assets', name));
    scope.get(`/assets/${name}`, { schema }, (_request, reply) =>
      reply.type(contentType).header('cache-control', 'public, max-age=3600').send(content),
    );
  }
}
