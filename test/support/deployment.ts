import { connectDatabase } from '@creator-planner/server/database/connection';
import { sql } from 'kysely';
import { onTestFinished, vi } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../../dev/server/databases.ts';

import { buildEmail } from './builders.ts';
import { createHttpClient } from './httpClient.ts';
import { startModelServer } from './modelServer.ts';
import { startServerProcess } from './serverProcess.ts';
import { startSmtpServer } from './smtpServer.ts';

export function waitUntil(condition) {
  return vi.waitUntil(condition, { timeout: 30_000, interval: 20 });
}

async function createTestDatabaseUrl() {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

/**
 * The services that production server processes need, for the current test: a database, an SMTP
 * server and a model. The default database is a temporary one.
 */
export async function createDeployment(existingDatabaseUrl) {
  const databaseUrl = existingDatabaseUrl ?? (await createTestDatabaseUrl());
  const database = connectDatabase(databaseUrl);
  const smtpServer = await startSmtpServer();
  const model = await startModelServer();
  onTestFinished(() => Promise.all([database.destroy(), smtpServer.close(), model.close()]));

  const environment = {
    DATABASE_URL: databaseUrl,
    AUTH_SECRET: 'test-secret-with-at-least-32-characters',
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'app@example.com',
    ...model.getConfig('anthropic'),
  };

  async function startServer(environmentOverrides) {
    const server = await startServerProcess({ ...environment, ...environmentOverrides });
    onTestFinished(() => server.stop());
    return server;
  }

  async function receiveCode(server, email = buildEmail()) {
    await server.sendRequest('POST', '/v1/auth/code', { email });
    return { email, code: smtpServer.getLatestCode(email) };
  }

  async function signIn(server) {
    const credentials = await receiveCode(server);
    const { body: session } = await server.sendRequest('POST', '/v1/auth/session', credentials);
    return { ...credentials, ...session, ...createHttpClient(server.url, session.token) };
  }

  /** Runs `operation` while the push that `startPush` sends waits in its open transaction. */
  async function interruptSlotPush(startPush, operation) {
    await database.transaction().execute(async (transaction) => {
      await sql`lock table slots in share mode`.execute(transaction);
      startPush();

      const query = sql`
        select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'
      `;
      await waitUntil(async () => (await query.execute(database)).rows.length > 0);
      await operation();
    });
  }

  return {
    environment,
    database,
    smtpServer,
    model,
    startServer,
    receiveCode,
    signIn,
    interruptSlotPush,
  };
}
