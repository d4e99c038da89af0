import fs from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';
import { FileMigrationProvider, Migrator } from 'kysely/migration';

import { CommandError } from '../command.ts';

import { connectDatabase, type Database } from './connection.ts';

/** Connects, or throws a `CommandError` that names the address if the database is unreachable. */
export async function connectVerifiedDatabase(databaseUrl: string): Promise<Database> {
  const database = connectDatabase(databaseUrl);
  try {
    await sql`select 1`.execute(database);
    return database;
  } catch (error) {
    await database.destroy();
    const { host, pathname } = new URL(databaseUrl);
    const { message, code } = error as NodeJS.ErrnoException;
    throw new CommandError(
      `Cannot connect to PostgreSQL at ${host}${pathname} (${message || code}). ` +
        'Start PostgreSQL or correct DATABASE_URL.',
    );
  }
}

/** Connects and applies pending migrations. Concurrent processes migrate one at a time. */
export async function openDatabase(databaseUrl: string): Promise<Database> {
  const database = await connectVerifiedDatabase(databaseUrl);

  const migrationFolder = path.join(import.meta.dirname, 'migrations');
  const provider = new FileMigrationProvider({ fs, path, migrationFolder });
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) {
    await database.destroy();
    throw error;
  }
  return database;
}
