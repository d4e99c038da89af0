import { randomUUID } from 'node:crypto';

import type { Database } from '@creator-planner/server/database/connection';
import { connectVerifiedDatabase } from '@creator-planner/server/database/openDatabase';
import { sql } from 'kysely';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/creator_planner';

export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function withMaintenanceDatabase(
  databaseUrl: string,
  operation: (database: Database) => Promise<unknown>,
): Promise<void> {
  const database = await connectVerifiedDatabase(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await operation(database);
  } finally {
    await database.destroy();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await withMaintenanceDatabase(databaseUrl, async (database) => {
    const { rows } = await sql`select from pg_database where datname = ${name}`.execute(database);
    if (rows.length > 0) return;
    await sql`create database ${sql.id(name)} encoding 'UTF8' template template0`.execute(
      database.withoutPlugins(),
    );
  });
}

/** Creates an empty database on the development PostgreSQL server, and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const name = `creator_planner_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await withMaintenanceDatabase(databaseUrl, (database) =>
    sql`drop database ${sql.id(getDatabaseName(databaseUrl))} with (force)`.execute(database),
  );
}
