import { createSession } from '@creator-planner/server/auth/sessions';
import { readConfig, serverConfigSchema } from '@creator-planner/server/config';
import { createServer } from '@creator-planner/server/createServer';
import { DateTime } from 'luxon';

import { FakeGenerator } from '../../dev/server/FakeGenerator.ts';
import { FakeMailer } from '../../dev/server/FakeMailer.ts';

import { buildEmail } from './builders.ts';
import { createHttpClient } from './httpClient.ts';
import { TEST_NOW } from './testClock.ts';
import { openTestDatabase } from './testDatabase.ts';

/**
 * Starts the real server on a loopback port and a temporary database, with a fixed clock.
 * `environment` adds settings; other options replace members of the server's context.
 */
export async function startTestServer({ environment, ...contextOverrides } = {}) {
  const testDatabase = await openTestDatabase();
  let now = DateTime.fromISO(TEST_NOW, { zone: 'utc' });

  const context = {
    database: testDatabase.database,
    mailer: new FakeMailer(),
    generator: new FakeGenerator({ chunkDelayMs: 0 }),
    config: readConfig(serverConfigSchema, {
      AUTH_SECRET: 'test-secret-with-at-least-32-characters',
      LOG_LEVEL: 'silent',
      ...environment,
    }),
    getNow: () => now,
    ...contextOverrides,
  };
  const server = await createServer(context);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    ...context,
    ...createHttpClient(url),
    url,
    databaseUrl: testDatabase.databaseUrl,

    advanceTime(duration) {
      now = now.plus(duration);
    },

    /** Returns the client of a new device. Pass the same `email` for several devices. */
    async signIn(email = buildEmail()) {
      const session = await createSession(context, email);
      return { ...session, email, ...createHttpClient(url, session.token) };
    },

    async close() {
      server.server.closeAllConnections();
      await server.close();
      await testDatabase.close();
    },
  };
}
